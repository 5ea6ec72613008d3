import { TextInput } from 'react-native';
import { useScaledTextStyle } from '../Hooks';
import { createStyles, TYPOGRAPHY, useColorMode, useColors } from '../Themes';

/** A borderless TextInput in the theme's type and colours. */
const AppTextInput = ({ variant = 'body', maxScale, style, ...inputProps }) => {
  const styles = useStyles();
  const colors = useColors();
  const { fontSize, fontWeight, lineHeight } = TYPOGRAPHY[variant];
  const scaledStyle = useScaledTextStyle(
    [
      styles.input,
      { fontSize, fontWeight },
      // iOS draws single-line text off centre when it has a line height.
      inputProps.multiline && { lineHeight },
      style,
    ],
    maxScale,
  );

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={useColorMode()}
      maxFontSizeMultiplier={maxScale}
      style={scaledStyle}
      {...inputProps}
    />
  );
};

const useStyles = createStyles(colors => ({
  // The surrounding box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default AppTextInput;
