import { buildDelete, buildInsert, buildUpdate } from '../../Core/changes';
import { queueChanges } from '../Queue/queueThunks';

/** Queues an update of existingItem, or without one an insert. */
export const savePriceBookItem = (
  { description, unitPriceCents, taxable },
  existingItem,
) => {
  const fields = { description, unitPriceCents, taxable };
  return queueChanges([
    existingItem
      ? buildUpdate('price_book_items', existingItem, fields)
      : buildInsert('price_book_items', fields),
  ]);
};

export const deletePriceBookItem = item =>
  queueChanges([buildDelete('price_book_items', item)]);
