import {
  buildEstimate,
  buildInvoice,
  buildJob,
  buildLineItem,
} from '../../test/factories';
import {
  findJobEstimate,
  findUnappliedDiscountEstimate,
} from './estimateRules';

const buildApprovedEstimate = fields =>
  buildEstimate({ status: 'approved', discountCents: 2000, ...fields });

describe('findJobEstimate', () => {
  const editedJob = buildJob({
    estimateId: 'booked',
    lineItems: [buildLineItem({ quantity: 7 })],
  });
  const booked = buildApprovedEstimate({ id: 'booked' });

  test('an added estimate applies after the lines of the job are edited', () => {
    const added = buildApprovedEstimate({
      addedToJobAt: '2027-03-09T15:00:00Z',
    });

    expect(findJobEstimate(editedJob, [added, booked])).toBe(added);
  });

  test('the estimate that was added last applies', () => {
    const first = buildApprovedEstimate({
      addedToJobAt: '2027-03-09T15:00:00Z',
    });
    const last = buildApprovedEstimate({
      addedToJobAt: '2027-03-09T15:00:00.500Z',
    });

    expect(findJobEstimate(editedJob, [first, last])).toBe(last);
  });

  test('an approved estimate for other work does not apply', () => {
    expect(
      findJobEstimate(editedJob, [buildApprovedEstimate()]),
    ).toBeUndefined();
  });
});

test.each([
  ['a draft without a discount', {}, {}, true],
  ['a draft with a discount', { discountCents: 1 }, {}, false],
  ['a deposit', { invoiceType: 'deposit' }, {}, false],
  ['an issued invoice', { status: 'sent' }, {}, false],
  ['an estimate that is only sent', {}, { status: 'sent' }, false],
])(
  'findUnappliedDiscountEstimate for %s',
  (_title, invoiceFields, estimateFields, isFound) => {
    const estimate = buildApprovedEstimate(estimateFields);
    const invoice = buildInvoice({ status: 'draft', ...invoiceFields });

    expect(findUnappliedDiscountEstimate(invoice, [estimate])).toBe(
      isFound ? estimate : undefined,
    );
  },
);
