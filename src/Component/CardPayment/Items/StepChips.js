import { StyleSheet, View } from 'react-native';
import { StatusChip } from '../../../Control';
import { SPACING } from '../../../Themes';

const STEPS = [
  { state: 'preparing', label: 'Preparing' },
  { state: 'tap', label: 'Tap card' },
  { state: 'processing', label: 'Processing' },
];

const getStepAppearance = (index, currentIndex) => {
  if (index < currentIndex) {
    return { icon: 'check', tone: 'success' };
  }
  return index === currentIndex
    ? { icon: 'radiobox-marked', tone: 'info' }
    : { icon: 'radiobox-blank', tone: 'neutral' };
};

const StepChips = ({ state }) => {
  const currentIndex = STEPS.findIndex(step => step.state === state);

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${STEPS.length}`}
      style={styles.steps}
    >
      {STEPS.map(({ label }, index) => (
        <StatusChip
          key={label}
          label={label}
          {...getStepAppearance(index, currentIndex)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xl,
    // The three chips need the gutter to fit one line at 320 points.
    marginHorizontal: -SPACING.md,
  },
});

export default StepChips;
