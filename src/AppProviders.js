import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import {
  PlatformContext,
  ReducedMotionProvider,
  ThemeProvider,
  WindowProvider,
} from './Context';
import { ConfirmHost, ToastHost } from './Control';

const AppProviders = ({ platform, store, initialMetrics, children }) => (
  <GestureHandlerRootView style={styles.root}>
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ReducedMotionProvider>
                <WindowProvider>
                  <StatusBar barStyle="light-content" />
                  <ConfirmHost />
                  {children}
                  <ToastHost />
                </WindowProvider>
              </ReducedMotionProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </PlatformContext>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default AppProviders;
