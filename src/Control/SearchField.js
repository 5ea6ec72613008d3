import { View } from 'react-native';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../Themes';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

/** Pass outlined when the field sits on a card or in a sheet. */
const SearchField = ({
  label = 'Search',
  value,
  onChangeText,
  outlined = false,
  style,
  ...inputProps
}) => {
  const styles = useStyles();

  return (
    <View style={[styles.field, outlined && styles.outlined, style]}>
      <Icon name="magnify" size={22} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxScale={1.5}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.inputBorder },
  input: { minHeight: TOUCH_TARGET, marginRight: SPACING.sm },
}));

export default SearchField;
