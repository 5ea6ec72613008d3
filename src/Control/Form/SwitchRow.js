import { Switch } from '@rneui/themed';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET, useColors } from '../../Themes';
import AppText from '../AppText';

const SwitchRow = ({ label, hint, value, onChange }) => {
  const colors = useColors();

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText aria-hidden>{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        color={colors.primary}
        {...(Platform.OS !== 'ios' && {
          thumbColor: value ? colors.primary : colors.inputBorder,
          trackColor: { false: colors.border, true: colors.switchTrack },
        })}
        onValueChange={onChange}
        hitSlop={SPACING.md}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});

export default SwitchRow;
