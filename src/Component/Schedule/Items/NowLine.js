import { View } from 'react-native';

import { createStyles, RADIUS } from '../../../Themes';

const DOT_SIZE = 10;

const NowLine = ({ top, left }) => {
  const styles = useStyles();
  return (
    <View style={[styles.marker, { top, left }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  marker: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -DOT_SIZE / 2,
    marginLeft: -DOT_SIZE / 2,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  // The line is translucent, because it crosses the text of job blocks.
  line: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.danger },
}));

export default NowLine;
