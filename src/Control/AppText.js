import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useScaledTextStyle } from '../Hooks';
import { createStyles, TYPOGRAPHY } from '../Themes';

// Headings are already large; at the full factor one word would fill a line.
const MAX_SCALE_BY_VARIANT = {
  display: 1.5,
  title: 1.6,
  subtitle: 2.75,
  headline: 3,
  bodyStrong: 3,
};

/** The only text primitive. color is a palette key. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  maxScale = MAX_SCALE_BY_VARIANT[variant],
  style,
  ...textProps
}) => {
  const colorStyles = useColorStyles();
  const scaledStyle = useScaledTextStyle(
    [
      variantStyles[variant],
      colorStyles[color],
      align && { textAlign: align },
      style,
    ],
    maxScale,
  );

  return (
    <Text style={scaledStyle} maxFontSizeMultiplier={maxScale} {...textProps} />
  );
};

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useColorStyles = createStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([key, color]) => [key, { color }]),
  ),
);

export default memo(AppText);
