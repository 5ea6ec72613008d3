import {
  createTheme,
  ThemeProvider as ElementsThemeProvider,
} from '@rneui/themed';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../Redux/Preferences/preferences';
import { PALETTES } from '../Themes';

const buildTheme = mode =>
  createTheme({ mode, lightColors: PALETTES.light, darkColors: PALETTES.dark });

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

/** Provides the palette of the appearance preference: 'system', 'light' or 'dark'. */
export const ThemeProvider = ({ children }) => {
  const appearance = useSelector(selectAppearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;

  useEffect(() => {
    // The keyboard and the system pickers follow this value, not the palette.
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ElementsThemeProvider theme={THEMES[mode]}>
      {children}
    </ElementsThemeProvider>
  );
};
