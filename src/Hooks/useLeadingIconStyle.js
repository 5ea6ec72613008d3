import { TYPOGRAPHY } from '../Themes';
import { useTextScale } from './accessibility';

/** Returns the style that centres an Icon on the first line of a caption that grows up to maxScale. */
export const useLeadingIconStyle = (maxScale = Infinity) => ({
  lineHeight:
    TYPOGRAPHY.caption.lineHeight * Math.min(useTextScale(), maxScale),
});
