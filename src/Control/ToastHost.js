import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useIsLargeText, useReducedMotion } from '../Hooks';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import { TONE_ICONS } from './toneIcons';
import Touchable from './Touchable';
import { useKeyboardOverlap } from './useKeyboardOverlap';

// Clears the tab bar and a screen's action bar, so neither is ever covered.
const BOTTOM_OFFSET = 88;
// Large text stacks an action bar's two buttons.
const STACKED_BUTTON_HEIGHT = 76;
const SLIDE_ANIMATION = { type: 'timing', duration: 200 };
const NO_ANIMATION = { type: 'timing', duration: 0 };

const ToastMessage = ({ message, tone, actionLabel, onAction }) => {
  const styles = useStyles();
  // The library avoids the keyboard only on iOS, and there it covers the action bar.
  const keyboardOverlap = useKeyboardOverlap();
  const isLargeText = useIsLargeText();
  const marginBottom =
    keyboardOverlap + (isLargeText ? STACKED_BUTTON_HEIGHT : 0);

  const handleAction = () => {
    Toast.hide();
    onAction();
  };

  return (
    <View
      style={[
        styles.toast,
        isLargeText && styles.largeTextToast,
        { marginBottom },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color="onToast" />
      <AppText
        variant="label"
        color="onToast"
        maxScale={2}
        style={[styles.message, isLargeText && styles.fullWidthMessage]}
      >
        {message}
      </AppText>
      {Boolean(actionLabel) && (
        <Touchable
          role="button"
          label={actionLabel}
          onPress={handleAction}
          style={styles.action}
        >
          <AppText
            variant="labelStrong"
            color="onToast"
            maxScale={2}
            style={styles.actionLabel}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

// A hidden toast stays mounted off screen, where a screen reader would find it.
const TOAST_CONFIG = {
  notice: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

const ToastHost = () => (
  <Toast
    type="notice"
    position="bottom"
    avoidKeyboard={false}
    config={TOAST_CONFIG}
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    animationConfig={useReducedMotion() ? NO_ANIMATION : SLIDE_ANIMATION}
  />
);

const useStyles = createStyles(colors => ({
  toast: {
    maxWidth: '92%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadowStrong}`,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  largeTextToast: {
    width: '92%',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
  },
  fullWidthMessage: { flexGrow: 1, flexBasis: '80%' },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

export default ToastHost;
