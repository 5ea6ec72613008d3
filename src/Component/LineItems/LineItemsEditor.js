import { useState } from 'react';

import { ListCard, ListRow, SectionHeading, showToast } from '../../Control';
import { createId } from '../../Core/changes';
import {
  LINE_ITEM_LIMIT_MESSAGE,
  MAX_LINE_ITEM_COUNT,
} from '../../Core/limits';
import { getNextLineSort } from '../../Core/lineItemRules';
import LineItemsCard from './LineItemsCard';
import LineItemSheet from './LineItemSheet';

// Another member's edit to a field that the user left alone survives.
const pickEditedFields = (fields, openedLine) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== openedLine[name],
    ),
  );

/**
 * The lines of a job, invoice or estimate, with a sheet to add, edit and remove them. onChange(nextLineItems) may
 * return a promise; when it rejects, the sheet stays open with the error. `totals` is passed to LineItemsCard.
 */
const LineItemsEditor = ({ lineItems, totals, onChange }) => {
  // {lineItem} while a line is edited, and {} while one is added.
  const [sheet, setSheet] = useState(null);
  const editedId = sheet?.lineItem?.id;
  const hasLines = lineItems.length > 0;

  const openNewLine = () => {
    if (lineItems.length >= MAX_LINE_ITEM_COUNT) {
      showToast({
        tone: 'warning',
        message: LINE_ITEM_LIMIT_MESSAGE,
      });
    } else {
      setSheet({});
    }
  };

  const saveLine = fields =>
    onChange(
      editedId
        ? lineItems.map(line =>
            line.id === editedId
              ? { ...line, ...pickEditedFields(fields, sheet.lineItem) }
              : line,
          )
        : [
            ...lineItems,
            { id: createId(), sort: getNextLineSort(lineItems), ...fields },
          ],
    );

  const removeLine = () =>
    onChange(lineItems.filter(line => line.id !== editedId));

  return (
    <>
      <SectionHeading
        title="Line items"
        actionLabel={hasLines ? 'Add' : undefined}
        actionHint="line item"
        onAction={openNewLine}
      />
      {hasLines ? (
        <LineItemsCard
          lineItems={lineItems}
          totals={totals}
          onLinePress={lineItem => setSheet({ lineItem })}
        />
      ) : (
        <ListCard>
          <ListRow
            icon="plus-circle-outline"
            title="Add line item"
            tone="primary"
            onPress={openNewLine}
          />
        </ListCard>
      )}
      {sheet && (
        <LineItemSheet
          lineItem={sheet.lineItem}
          onSave={saveLine}
          onRemove={removeLine}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

export default LineItemsEditor;
