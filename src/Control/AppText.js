import { Text } from 'react-native';
import { useScaledTextStyle } from '../Hooks';
import { TYPOGRAPHY, useColors } from '../Themes';

// Headings are already large; at the full factor one word would fill a line.
const MAX_SCALE_BY_VARIANT = { display: 1.5, title: 1.6, subtitle: 2.75 };

/** The only text primitive. color is a palette key. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  maxScale = MAX_SCALE_BY_VARIANT[variant],
  style,
  ...textProps
}) => {
  const colors = useColors();
  const scaledStyle = useScaledTextStyle(
    [TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style],
    maxScale,
  );

  return (
    <Text style={scaledStyle} maxFontSizeMultiplier={maxScale} {...textProps} />
  );
};

export default AppText;
