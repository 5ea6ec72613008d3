import { Skeleton } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../../Control';
import { useReducedMotion } from '../../../Hooks';
import { createStyles, SPACING } from '../../../Themes';
import Bubble from './Bubble';

const DOT_INDEXES = [0, 1, 2];

const TypingBubble = ({ style }) => {
  const styles = useStyles();
  const animation = useReducedMotion() ? 'none' : 'pulse';

  return (
    <View
      accessible
      role="progressbar"
      aria-label="The assistant is writing"
      style={style}
    >
      <Bubble aria-hidden style={styles.bubble}>
        {DOT_INDEXES.map(index => (
          <Skeleton
            key={index}
            circle
            width={8}
            height={8}
            animation={animation}
            style={styles.dot}
            skeletonStyle={styles.highlight}
          />
        ))}
        <AppText variant="caption" color="textMuted" style={styles.label}>
          Writing
        </AppText>
      </Bubble>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  bubble: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { backgroundColor: colors.inputBorder },
  highlight: { backgroundColor: colors.primary },
  label: { marginLeft: SPACING.xs },
}));

export default TypingBubble;
