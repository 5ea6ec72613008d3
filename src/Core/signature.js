/* A signature is SVG path data of absolute M and L commands in a fixed box. */

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;

const MAX_PATH_LENGTH = 100_000;
const MIN_SEGMENT_COUNT = 3;

const clampCoordinate = (value, limit) =>
  Math.round(Math.min(Math.max(value, 0), limit));

/** Returns path with command ('M' or 'L') to point, which is in a pad that is padWidth wide. A full path is unchanged. */
export const appendSignaturePoint = (path, command, point, padWidth) => {
  const scale = SIGNATURE_WIDTH / padWidth;
  const x = clampCoordinate(point.x * scale, SIGNATURE_WIDTH);
  const y = clampCoordinate(point.y * scale, SIGNATURE_HEIGHT);
  const nextPath = `${path} ${command}${x} ${y}`.trimStart();
  return nextPath.length > MAX_PATH_LENGTH ? path : nextPath;
};

/** Returns false for an empty path or an accidental touch. */
export const isSignatureDrawn = path =>
  path.split('L').length > MIN_SEGMENT_COUNT;
