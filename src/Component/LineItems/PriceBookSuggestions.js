import { View } from 'react-native';

import { AppText, Icon, SplitRow, Touchable } from '../../Control';
import { searchPriceBookItems } from '../../Core/priceBookSearch';
import { usePressGuard } from '../../Hooks';
import { useMoney } from '../../Hooks/useMoney';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../Themes';

const MAX_SUGGESTION_COUNT = 4;

const Suggestion = ({ item, onSelect }) => {
  const styles = useStyles();
  const price = useMoney().formatMoney(item.unitPriceCents);
  const { handlePress, isLocked } = usePressGuard(() => onSelect(item));

  return (
    <Touchable
      role="button"
      label={`${item.description}, ${price}, add`}
      disabled={isLocked}
      onPress={handlePress}
      style={styles.suggestion}
    >
      <Icon name="plus-circle" size={22} color="info" />
      <SplitRow style={styles.text}>
        <AppText style={styles.description}>{item.description}</AppText>
        <AppText variant="bodyStrong">{price}</AppText>
      </SplitRow>
    </Touchable>
  );
};

/** The first price book items that match query. */
const PriceBookSuggestions = ({ items, query, onSelect }) => {
  const styles = useStyles();
  const matches = searchPriceBookItems(items, query);
  if (matches.length === 0) {
    return null;
  }

  return (
    <View role="group" aria-label="From your price book" style={styles.list}>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(item => (
        <Suggestion key={item.id} item={item} onSelect={onSelect} />
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  list: {
    marginTop: -SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.infoSurface,
  },
  suggestion: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  description: { flexShrink: 1 },
}));

export default PriceBookSuggestions;
