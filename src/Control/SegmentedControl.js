import { View } from 'react-native';
import { useIsLargeText } from '../Hooks';
import { createStyles, RADIUS, SPACING } from '../Themes';
import AppText from './AppText';
import Touchable from './Touchable';

const SEGMENT_HIT_SLOP = { top: 5, bottom: 5 };

const getTextColor = (isSelected, onHeader) => {
  if (onHeader) {
    return isSelected ? 'header' : 'onHeader';
  }
  return isSelected ? 'primary' : 'neutral';
};

/** A single choice among two to four options: [{ value, label }]. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  onHeader = false,
}) => {
  const styles = useStyles();
  const isGrid = useIsLargeText() && options.length === 4;
  const selectedStyle = onHeader ? styles.headerSelected : styles.selected;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, onHeader && styles.headerTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isGrid && styles.gridSegment,
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant="labelStrong"
              color={getTextColor(isSelected, onHeader)}
              maxScale={onHeader ? 1.5 : undefined}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralSurface,
  },
  headerTrack: { backgroundColor: colors.headerSurface },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field - 3,
  },
  gridSegment: { minWidth: '50%' },
  selected: {
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadowStrong}`,
  },
  headerSelected: { backgroundColor: colors.onHeader },
}));

export default SegmentedControl;
