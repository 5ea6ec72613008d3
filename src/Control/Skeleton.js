import { View } from 'react-native';
import { createStyles, SPACING } from '../Themes';
import Card from './Card';
import Pulse from './Pulse';

const LINE_WIDTHS = ['35%', '75%', '55%'];

/** Placeholder cards for a first load. */
const Skeleton = ({ rowCount = 4 }) => {
  const styles = useStyles();

  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} aria-hidden>
          <Card style={styles.card}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </Card>
        </View>
      ))}
    </Pulse>
  );
};

const useStyles = createStyles(colors => ({
  list: { gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  card: { gap: SPACING.md },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.neutralSurface },
}));

export default Skeleton;
