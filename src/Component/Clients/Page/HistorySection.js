import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, ListCard, SectionHeading } from '../../../Control';
import { SPACING } from '../../../Themes';
import { HISTORY_PAGE_SIZE } from '../useClientHistory';

const INITIAL_ROW_COUNT = 5;

/** The newest records, with more on demand. history is a useClientHistory result, if older ones can be fetched. */
const HistorySection = ({
  title,
  recordsName,
  records,
  renderRow,
  history,
}) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasHiddenRows = records.length > rowCount;
  const isIncomplete = Boolean(history) && !history.isComplete;
  const canFetch = isIncomplete && history.isOnline;

  const showMore = () => {
    setRowCount(Math.min(rowCount, records.length) + HISTORY_PAGE_SIZE);
    if (canFetch) {
      history.fetchNextPage();
    }
  };

  const getNote = () => {
    if (hasHiddenRows) {
      return null;
    }
    if (isIncomplete && !history.isOnline) {
      return `Connect to see older ${recordsName}.`;
    }
    if (history?.status === 'failed') {
      return `Couldn't load older ${recordsName}.`;
    }
    return records.length === 0 && !isIncomplete
      ? `No ${recordsName} yet.`
      : null;
  };
  const note = getNote();

  return (
    <>
      <SectionHeading title={title} />
      <ListCard>
        {records.slice(0, rowCount).map(renderRow)}
        {note && (
          <AppText color="textMuted" style={styles.note}>
            {note}
          </AppText>
        )}
        {(hasHiddenRows || canFetch) && (
          <Button
            variant="text"
            size="small"
            label={`Show older ${recordsName}`}
            loading={!hasHiddenRows && history.status === 'loading'}
            onPress={showMore}
          />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  note: { padding: SPACING.lg },
});

export default HistorySection;
