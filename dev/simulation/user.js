import { createId } from '../../src/Core/changes';
import {
  selectChangesHeldBy,
  selectFlaggedChanges,
} from '../../src/Redux/Queue/queueSelectors';
import {
  canConvertToNote,
  convertChangeToNote,
  discardChange,
  editChange,
  retryChange,
} from '../../src/Redux/Queue/reviewThunks';
import {
  selectCollection,
  selectCurrentMember,
} from '../../src/Redux/Records/recordSelectors';
import {
  ESTIMATE_OPERATIONS,
  INVOICE_OPERATIONS,
  PRICE_BOOK_OPERATIONS,
} from './billingOperations';
import { CLIENT_OPERATIONS, JOB_OPERATIONS } from './jobOperations';

// Users work on the newest few records, so that their edits collide.
const WORKING_SET_SIZE = 8;

const OPERATIONS = [
  ...CLIENT_OPERATIONS,
  ...JOB_OPERATIONS,
  ...INVOICE_OPERATIONS,
  ...ESTIMATE_OPERATIONS,
  ...PRICE_BOOK_OPERATIONS,
];

/** Returns the person who holds `device`. chooseOperation and chooseReview each return a thunk or something falsy. */
export const createUser = ({ device, random, ledger, rankRecord }) => {
  const { role } = device.select(selectCurrentMember);
  const weightedOperations = OPERATIONS.filter(
    ({ isManagerOnly }) => !isManagerOnly || role !== 'technician',
  ).map(value => ({ value, weight: value.weight }));

  const user = {
    role,
    random,
    // Each text is unique, so the checks can trace a value to its change.
    createText: () => random.string.alphanumeric(12),
    buildPrice: () => ({
      unitPriceCents: random.number.int({ min: 100, max: 50_000 }),
    }),
    buildLine: () => ({
      id: createId(),
      description: user.createText(),
      quantity: random.number.int({ min: 1, max: 12 }) / 4,
      taxable: random.datatype.boolean(0.8),
      ...user.buildPrice(),
    }),

    pick: (collection, filter = () => true) => {
      const records = device
        .select(selectCollection, collection)
        .values()
        .filter(filter)
        .map(record => ({ record, rank: rankRecord(record) }))
        .sort((a, b) => b.rank - a.rank)
        .slice(0, WORKING_SET_SIZE);
      return records.length > 0
        ? random.helpers.arrayElement(records).record
        : null;
    },

    chooseOperation: () => {
      const { collection, filter, build } =
        random.helpers.weightedArrayElement(weightedOperations);
      const record = collection && user.pick(collection, filter);
      return (!collection || record) && build(user, record);
    },

    chooseReview: () => {
      const change = device
        .select(selectFlaggedChanges)
        .find(({ status }) => status === 'rejected');
      if (!change || random.datatype.boolean(0.2)) {
        return change && retryChange(change.id);
      }
      ledger.recordWithdrawn(change);
      if (change.op === 'insert' && change.error.field === 'name') {
        return editChange(change.id, { name: user.createText() });
      }
      device
        .select(selectChangesHeldBy, change)
        .forEach(ledger.recordWithdrawn);
      return canConvertToNote(change) && random.datatype.boolean()
        ? convertChangeToNote(change.id)
        : discardChange(change.id);
    },
  };
  return user;
};
