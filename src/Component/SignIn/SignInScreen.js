import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText, Button } from '../../Control';
import { selectServerUrl } from '../../Redux/Preferences/preferences';
import { createStyles, SPACING } from '../../Themes';
import BrandMark from './Page/BrandMark';
import ServerSheet from './Page/ServerSheet';
import SignInForm from './Page/SignInForm';

const CARD_OVERLAP = 36;
// Keeps the Sign in button above the keyboard while the password is typed.
const KEYBOARD_CLEARANCE = 132;

const SignInScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const serverUrl = useSelector(selectServerUrl);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const openServerSheet = () => setIsServerSheetOpen(true);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <View style={styles.brand}>
          <BrandMark size={60} />
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            style={styles.name}
          >
            Tallyvan
          </AppText>
          <AppText color="onHeaderMuted" maxScale={1.5}>
            Jobs, clients and payments on the go.
          </AppText>
        </View>
        <View style={styles.body}>
          <SignInForm
            serverUrl={serverUrl}
            onServerRequired={openServerSheet}
          />
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.note}
          >
            Accounts are set up on your business's website.
          </AppText>
          <View style={styles.server}>
            {Boolean(serverUrl) && (
              <AppText variant="caption" color="textMuted" align="center">
                {serverUrl.replace(/^https?:\/\//, '')}
              </AppText>
            )}
            <Button
              variant="text"
              size="small"
              label={serverUrl ? 'Change server' : 'Set server address'}
              onPress={openServerSheet}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
      {isServerSheetOpen && (
        <ServerSheet
          serverUrl={serverUrl}
          onClose={() => setIsServerSheetOpen(false)}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  scroller: { backgroundColor: colors.background },
  brand: {
    paddingHorizontal: SPACING.xl,
    paddingTop: 48,
    paddingBottom: SPACING.xl + CARD_OVERLAP,
    backgroundColor: colors.header,
  },
  name: { marginTop: SPACING.lg },
  body: { marginTop: -CARD_OVERLAP, paddingHorizontal: SPACING.lg },
  note: { marginTop: SPACING.lg },
  server: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
}));

export default SignInScreen;
