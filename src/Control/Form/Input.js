import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING, TOUCH_TARGET } from '../../Themes';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** A labelled text input. Its return key moves to the next field unless returnKeyType is set. */
const Input = ({
  label,
  hint,
  error,
  prefix,
  trailing,
  textVariant = 'body',
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, returnKeyType, editable } = inputProps;

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <FieldBox
        isFocused={isFocused}
        hasError={Boolean(error)}
        disabled={editable === false}
      >
        {Boolean(prefix) && (
          <AppText variant={textVariant} color="textMuted" aria-hidden>
            {prefix}
          </AppText>
        )}
        <AppTextInput
          aria-label={label}
          variant={textVariant}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
          {...(!multiline && !returnKeyType && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </FieldBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.sm },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -SPACING.md },
});

export default memo(Input);
