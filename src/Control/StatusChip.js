import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';

const StatusChip = ({ label, icon, tone = 'neutral', style }) => {
  const backgroundColor = useColors()[`${tone}Surface`];

  return (
    <View style={[styles.chip, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="chip" maxScale={2.5} color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});

export default StatusChip;
