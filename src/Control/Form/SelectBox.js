import { StyleSheet } from 'react-native';
import { SPACING } from '../../Themes';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldBox from './FieldBox';

/** The visible part of a field whose value is chosen rather than typed. */
const SelectBox = ({
  text,
  placeholder,
  icon = 'chevron-down',
  hasError,
  disabled,
}) => (
  <FieldBox hasError={hasError} disabled={disabled}>
    <AppText
      color={text ? 'text' : 'textMuted'}
      maxScale={3}
      style={styles.text}
    >
      {text || placeholder}
    </AppText>
    {!disabled && <Icon name={icon} size={22} color="textMuted" />}
  </FieldBox>
);

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACING.sm },
});

export default SelectBox;
