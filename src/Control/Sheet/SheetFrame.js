import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { useReducedMotion } from '../../Hooks';
import { createStyles, RADIUS, SPACING, useColors } from '../../Themes';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import Notice from '../Notice';
import { useKeyboardOverlap } from '../useKeyboardOverlap';
import SheetModal from './SheetModal';
import SheetScrollView from './SheetScrollView';

// The Close button is the accessible way out, so the backdrop takes no focus.
const BACKDROP_PROPS = { accessible: false, tabIndex: -1, 'aria-hidden': true };

/**
 * A modal bottom sheet that is open while mounted. onClose runs once it has left
 * the screen. onRequestClose may return false to keep the sheet open; ref.hide()
 * closes it regardless. errorMessage stays in view above the footer.
 */
const SheetFrame = ({
  ref,
  title,
  subtitle,
  errorMessage,
  footer,
  scrollable = true,
  draggable = scrollable,
  contentStyle,
  onClose,
  onRequestClose,
  children,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const keyboardOverlap = useKeyboardOverlap();
  const sheetRef = useRef(null);
  // ActionSheet memoises its gesture with the callbacks of the first render.
  const callbacksRef = useRef(null);

  useEffect(() => {
    callbacksRef.current = { onClose, onRequestClose };
  });
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, []);
  useImperativeHandle(ref, () => ({ hide: () => sheetRef.current.hide() }), []);

  // ActionSheet repositions only when its content is laid out again, so each
  // window resize (rotation, split screen) changes the content by one point.
  const [resizeCount, setResizeCount] = useState(0);
  const resizeObserver = (
    <View
      style={styles.resizeObserver}
      onLayout={() => setResizeCount(count => count + 1)}
    />
  );

  const canClose = () => callbacksRef.current.onRequestClose?.() ?? true;
  const requestClose = () => canClose() && sheetRef.current.hide();

  const renderSheet = modalProps => (
    <ActionSheet
      ref={sheetRef}
      animated={!isMotionReduced}
      keyboardHandlerEnabled={false}
      gestureEnabled={draggable}
      headerAlwaysVisible
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.5}
      backdropProps={BACKDROP_PROPS}
      containerStyle={[styles.sheet, !scrollable && styles.tallSheet]}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={resizeObserver}
      onRequestClose={canClose}
      {...modalProps}
    >
      <View
        aria-modal
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[
          scrollable ? styles.dialog : styles.fill,
          { paddingBottom: keyboardOverlap + (resizeCount % 2) },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              aria-level={2}
              variant="subtitle"
              maxScale={1.5}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textMuted" maxScale={1.75}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </View>
        {scrollable ? (
          <SheetScrollView
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </SheetScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {Boolean(errorMessage) && (
          <Notice
            tone="danger"
            message={errorMessage}
            maxScale={1.5}
            style={styles.error}
          />
        )}
        {Boolean(footer) && (
          <ButtonRow style={styles.footer}>{footer}</ButtonRow>
        )}
      </View>
    </ActionSheet>
  );

  return (
    <SheetModal onClose={() => callbacksRef.current.onClose()}>
      {renderSheet}
    </SheetModal>
  );
};

const useStyles = createStyles(colors => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  tallSheet: { height: '90%' },
  indicator: {
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
  resizeObserver: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    pointerEvents: 'none',
  },
  dialog: { flexShrink: 1 },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1, paddingTop: 10 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  error: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));

export default SheetFrame;
