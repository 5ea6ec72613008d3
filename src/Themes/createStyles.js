import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes';

/** Returns 'light' or 'dark'. */
export const useColorMode = () => useTheme().theme.mode;

export const useColors = () => PALETTES[useColorMode()];

/**
 * Returns a hook that gives the StyleSheet of buildStyles(colors). Unlike
 * makeStyles of @rneui/themed, it builds once per palette, not per component
 * instance, which matters in long lists.
 */
export const createStyles = buildStyles => {
  const stylesByMode = {};

  return function useStyles() {
    const mode = useColorMode();
    stylesByMode[mode] ??= StyleSheet.create(buildStyles(PALETTES[mode]));
    return stylesByMode[mode];
  };
};
