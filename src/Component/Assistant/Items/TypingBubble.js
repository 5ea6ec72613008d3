import { View } from 'react-native';
import { AppText, Pulse } from '../../../Control';
import { createStyles, SPACING } from '../../../Themes';
import Bubble from './Bubble';

const DOT_INDEXES = [0, 1, 2];

const TypingBubble = ({ style }) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="The assistant is writing"
      style={style}
    >
      <Bubble aria-hidden style={styles.bubble}>
        <Pulse style={styles.dots}>
          {DOT_INDEXES.map(index => (
            <View key={index} style={styles.dot} />
          ))}
        </Pulse>
        <AppText variant="caption" color="textMuted" style={styles.label}>
          Writing
        </AppText>
      </Bubble>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  bubble: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dots: { flexDirection: 'row', gap: SPACING.xs },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.inputBorder,
  },
  label: { marginLeft: SPACING.xs },
}));

export default TypingBubble;
