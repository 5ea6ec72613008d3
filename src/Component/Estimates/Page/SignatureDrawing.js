import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../Core/signature';
import { useColors } from '../../../Themes';

/** Fills its parent, which must have the signature box's aspect ratio. */
const SignatureDrawing = ({ path }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
  >
    <Path
      d={path}
      fill="none"
      stroke={useColors().text}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default SignatureDrawing;
