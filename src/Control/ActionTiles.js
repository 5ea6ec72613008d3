import { View } from 'react-native';
import { useIsLargeText, useIsNarrow } from '../Hooks';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** actions is [{ icon, label, onPress, disabled? }]; falsy entries are skipped. */
const ActionTiles = ({ actions }) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.tiles}>
      {actions.filter(Boolean).map(({ icon, label, onPress, disabled }) => {
        const color = disabled ? 'inputBorder' : 'info';
        return (
          <Touchable
            role="button"
            key={label}
            label={label}
            disabled={disabled}
            onPress={onPress}
            style={[
              styles.tile,
              isNarrow && styles.fittedTile,
              isLargeText && styles.wideTile,
              disabled && styles.disabled,
            ]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="chip" maxScale={2.5} color={color} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.infoSurface,
  },
  fittedTile: { flexBasis: 'auto', minWidth: TOUCH_TARGET },
  wideTile: {
    flexBasis: 'auto',
    minWidth: '48%',
    paddingHorizontal: SPACING.xs,
  },
  disabled: { backgroundColor: colors.neutralSurface },
}));

export default ActionTiles;
