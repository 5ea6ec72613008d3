import { useContext, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { ScreenBannerContext } from '../Context';
import { useBottomInset } from '../Hooks';
import { createStyles, FAB_SIZE, SPACING } from '../Themes';
import ButtonRow from './ButtonRow';

/**
 * The frame of every screen. footer holds the primary actions and rides above
 * the keyboard. Pass scrollable={false} when children scroll by themselves.
 */
const Screen = ({ header, footer, fab, scrollable = true, children }) => {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom =
    SPACING.xl + (footer ? 0 : bottomInset) + (fab ? FAB_SIZE + SPACING.sm : 0);

  return (
    <View style={styles.screen}>
      {header}
      {banner}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.lg}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </KeyboardStickyView>
      )}
      {fab}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default Screen;
