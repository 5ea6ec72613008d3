import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../Themes';
import AppText from './AppText';
import Avatar from './Avatar';
import Button from './Button';

/** While the keyboard is open, as under a search field, the text moves to the top so that it stays visible. */
const EmptyState = ({
  icon,
  tone = 'info',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}) => {
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isKeyboardOpen && styles.aboveKeyboard,
      ]}
    >
      {!isKeyboardOpen && <Avatar icon={icon} tone={tone} size={104} />}
      <AppText
        role="heading"
        aria-level={2}
        variant="subtitle"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      {Boolean(actionLabel && onAction) && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  aboveKeyboard: { justifyContent: 'flex-start', paddingTop: SPACING.md },
  title: { marginTop: SPACING.md },
  action: {
    minWidth: 180,
    maxWidth: '100%',
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
});

export default EmptyState;
