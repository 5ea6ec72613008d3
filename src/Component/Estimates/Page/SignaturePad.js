import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../Control';
import {
  appendSignaturePoint,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
} from '../../../Core/signature';
import { createStyles, RADIUS, SPACING } from '../../../Themes';
import SignatureDrawing from './SignatureDrawing';

/** onChange is a state setter: it receives a function from the current path to the next. */
const SignaturePad = ({ path, hasError, onChange }) => {
  const styles = useStyles();
  const widthRef = useRef(SIGNATURE_WIDTH);

  // A native gesture that activates at once keeps the scroll view from taking the stroke.
  const gesture = useMemo(() => {
    const addPoint = (command, { x, y }) =>
      onChange(current =>
        appendSignaturePoint(current, command, { x, y }, widthRef.current),
      );
    return Gesture.Pan()
      .withTestId('signature')
      .minDistance(0)
      .maxPointers(1)
      .runOnJS(true)
      .onBegin(event => {
        addPoint('M', event);
        addPoint('L', event);
      })
      .onUpdate(event => addPoint('L', event));
  }, [onChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad. To approve without drawing, choose Type name."
        collapsable={false}
        onLayout={event => {
          widthRef.current = event.nativeEvent.layout.width;
        }}
        style={[styles.pad, hasError && styles.invalid]}
      >
        <View style={styles.baseline}>
          {path === '' && (
            <AppText color="textMuted" maxScale={1.5}>
              Sign here
            </AppText>
          )}
        </View>
        {path !== '' && (
          <View style={StyleSheet.absoluteFill}>
            <SignatureDrawing path={path} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyles(colors => ({
  pad: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  baseline: {
    margin: SPACING.xl,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));

export default SignaturePad;
