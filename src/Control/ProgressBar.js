import { View } from 'react-native';
import { createStyles, RADIUS, useColors } from '../Themes';

/** A decorative bar for a figure that is also shown as text. fraction is 0 to 1. */
const ProgressBar = ({ fraction, color = 'primary', style }) => {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const width = `${Math.max(0, Math.min(1, fraction)) * 100}%`;

  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width, backgroundColor }]} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutralSurface,
  },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));

export default ProgressBar;
