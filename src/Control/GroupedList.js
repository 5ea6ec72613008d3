import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useWindow } from '../Context';
import { useBottomInset } from '../Hooks';
import { createStyles, FAB_SIZE, RADIUS, SPACING } from '../Themes';
import BlockingFlashList from './BlockingFlashList';
import Divider from './Divider';
import ListCell from './ListCell';
import SectionHeading from './SectionHeading';
import { useListEntries } from './useListEntries';

// FlashList would otherwise keep the old first row in view when a filter changes.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

// FlashList's first render otherwise lays out two rows at a time.
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

const TWO_LINE_ROW_HEIGHT = 64;

const getEntryType = ({ section, isHeading }) =>
  isHeading ? 'heading' : (section.itemType ?? 'row');

const getDefaultKey = item => item.id ?? item;

/**
 * A virtualised list that draws each section as one card of rows. Pass data, or
 * sections as [{ key, title, data, itemType? }]. With separateCards, renderItem
 * draws its own Card. A new scrollResetKey, such as a filter, scrolls to the top.
 */
const GroupedList = ({
  data,
  sections,
  renderItem,
  keyExtractor = getDefaultKey,
  hasFab = false,
  separateCards = false,
  inSheet = false,
  minRowHeight = TWO_LINE_ROW_HEIGHT,
  scrollResetKey,
  contentContainerStyle,
  ...listProps
}) => {
  const styles = useStyles();
  const paddingBottom =
    useBottomInset() + SPACING.lg + (hasFab ? FAB_SIZE + SPACING.lg : 0);
  const allSections = useMemo(
    () => sections ?? [{ key: 'items', data }],
    [data, sections],
  );
  const [height, setHeight] = useState(useWindow().height);
  const { entries, showAllEntries } = useListEntries(
    allSections,
    scrollResetKey,
    Math.ceil(height / minRowHeight),
  );

  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const getEntryKey = ({ section, item, isHeading }) =>
    `${section.key ?? section.title}:${isHeading ? '' : keyExtractor(item)}`;

  const renderEntry = ({ item: entry, index }) => {
    if (entry.isHeading) {
      return (
        <View
          style={[
            styles.heading,
            index > 0 && styles.laterHeading,
            inSheet && styles.sheetHeading,
          ]}
        >
          <SectionHeading title={entry.section.title} />
        </View>
      );
    }
    const row = renderItem(entry.item, entry.section);
    if (separateCards) {
      return <View style={!entry.isFirst && styles.cardGap}>{row}</View>;
    }
    return (
      <View
        style={[
          styles.row,
          entry.isFirst && styles.firstRow,
          entry.isLast && styles.lastRow,
        ]}
      >
        {!entry.isFirst && <Divider inset style={styles.divider} />}
        {row}
      </View>
    );
  };

  return (
    <BlockingFlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onScrollBeginDrag={showAllEntries}
      overrideProps={OVERRIDE_PROPS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        !inSheet && styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
};

const useStyles = createStyles(colors => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  heading: { paddingBottom: SPACING.md },
  laterHeading: { paddingTop: SPACING.md },
  sheetHeading: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  cardGap: { paddingTop: SPACING.md },
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  // FlashList does not notice when a row's height changes by one point.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

export default memo(GroupedList);
