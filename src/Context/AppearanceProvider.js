import { createTheme, ThemeProvider } from '@rneui/themed';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PALETTES } from '../Themes';

const buildTheme = mode =>
  createTheme({ mode, lightColors: PALETTES.light, darkColors: PALETTES.dark });

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

const AppearanceContext = createContext(null);

/** Returns { appearance, setAppearance }; appearance is 'system', 'light' or 'dark'. */
export const useAppearance = () => useContext(AppearanceContext);

export const AppearanceProvider = ({ appearance, onChange, children }) => {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const contextValue = useMemo(
    () => ({ appearance, setAppearance: onChange }),
    [appearance, onChange],
  );

  useEffect(() => {
    // The keyboard and the system pickers follow this value, not the palette.
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <AppearanceContext value={contextValue}>
      <ThemeProvider theme={THEMES[mode]}>{children}</ThemeProvider>
    </AppearanceContext>
  );
};
