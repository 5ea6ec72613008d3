import { StyleSheet } from 'react-native';
import { usePlatform } from '../Context';

/**
 * Returns style with platform.textScale applied, up to maxScale. The system's
 * own font scale is applied natively and is not part of the result.
 */
export const useScaledTextStyle = (style, maxScale = Infinity) => {
  const scale = Math.min(usePlatform().textScale, maxScale);
  if (scale === 1) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
};
