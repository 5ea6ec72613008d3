import { Skeleton as Placeholder } from '@rneui/themed';
import { View } from 'react-native';
import { useReducedMotion } from '../Hooks';
import { createStyles, SPACING } from '../Themes';
import Card from './Card';

const LINE_WIDTHS = ['35%', '75%', '55%'];

/** Placeholder cards for a first load. */
const Skeleton = ({ rowCount = 4, style }) => {
  const styles = useStyles();
  const animation = useReducedMotion() ? 'none' : 'pulse';

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} aria-hidden>
          <Card style={styles.card}>
            {LINE_WIDTHS.map(width => (
              <Placeholder
                key={width}
                animation={animation}
                width={width}
                height={14}
                style={styles.line}
                skeletonStyle={styles.highlight}
              />
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  list: { gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  card: { gap: SPACING.md },
  line: { borderRadius: 7, backgroundColor: colors.neutralSurface },
  highlight: { backgroundColor: colors.border },
}));

export default Skeleton;
