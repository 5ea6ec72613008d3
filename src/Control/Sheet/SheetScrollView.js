import { useRef } from 'react';
import { TextInput } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { SPACING } from '../../Themes';
import { useKeyboardOverlap } from '../useKeyboardOverlap';

/** A sheet shrinks above the keyboard after a field takes focus, and iOS then leaves that field out of view. */
const SheetScrollView = scrollViewProps => {
  const isKeyboardOpen = useKeyboardOverlap() > 0;
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);

  const revealFocusedInput = ({ nativeEvent: { layout } }) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (left, top, width, height) => {
        const offset = top + height + SPACING.lg - layout.height;
        if (offset > offsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={isKeyboardOpen ? revealFocusedInput : undefined}
      {...scrollViewProps}
    />
  );
};

export default SheetScrollView;
