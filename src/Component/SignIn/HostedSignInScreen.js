import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../Context';
import { ErrorState, Header, Screen, Skeleton } from '../../Control';
import { hasServerOrigin, readTokenMessage } from '../../Core/hostedSignIn';
import { selectServerUrl } from '../../Redux/Preferences/preferences';
import { signInWithTokens } from '../../Redux/Session/sessionThunks';
import { createStyles, useColorMode } from '../../Themes';

// originWhitelist matches by prefix and hands other URLs to the system, so it
// admits everything and onShouldStartLoadWithRequest checks the exact origin.
const ALL_ORIGINS = ['*'];

const HostedSignInScreen = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { WebView } = usePlatform();
  const serverUrl = useSelector(selectServerUrl);
  const mode = useColorMode();
  const [errorMessage, setErrorMessage] = useState(null);

  const handleMessage = async ({ nativeEvent }) => {
    const tokens = readTokenMessage(nativeEvent, serverUrl);
    if (tokens) {
      await dispatch(signInWithTokens(tokens)).catch(error =>
        setErrorMessage(error.message),
      );
    }
  };

  const showLoadError = () =>
    setErrorMessage(
      "The page didn't load. Check your connection and the server address.",
    );

  // Covers the web view, which is white until the page has been drawn.
  const renderLoading = () => (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      <Skeleton rowCount={1} />
    </View>
  );

  return (
    <Screen header={<Header title="Sign in" />} scrollable={false}>
      {errorMessage ? (
        <ErrorState
          title="Couldn't sign in"
          message={errorMessage}
          onRetry={() => setErrorMessage(null)}
        />
      ) : (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.page}
        >
          <WebView
            key={mode}
            incognito
            source={{ uri: `${serverUrl}/app/sign-in?appearance=${mode}` }}
            originWhitelist={ALL_ORIGINS}
            setSupportMultipleWindows={false}
            onShouldStartLoadWithRequest={({ url }) =>
              hasServerOrigin(url, serverUrl)
            }
            onMessage={handleMessage}
            onError={showLoadError}
            onHttpError={showLoadError}
            startInLoadingState
            renderLoading={renderLoading}
            style={styles.page}
          />
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
};

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
}));

export default HostedSignInScreen;
