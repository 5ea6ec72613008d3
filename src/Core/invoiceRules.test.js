import fc from 'fast-check';
import {
  buildInvoice,
  buildLineItem,
  buildPayment,
} from '../../test/factories';
import { getDay } from './dates';
import { formatInvoiceTiming } from './invoiceList';
import {
  buildIssueFields,
  deriveInvoice,
  getBalanceCents,
  getDefaultTaxRate,
  isInvoiceOverdue,
} from './invoiceRules';

const buildWorkInvoice = (unitPriceCents, overrides) =>
  buildInvoice({
    status: 'sent',
    taxRate: 0,
    lineItems: [buildLineItem({ quantity: 1, unitPriceCents })],
    ...overrides,
  });

describe('Due date: Chicago, due 15 June', () => {
  const timeZone = 'America/Chicago';
  const invoice = { status: 'sent', dueDate: '2027-06-15' };

  test('is not overdue at 20:30 that day, when it is 16 June in UTC', () => {
    const today = getDay('2027-06-16T01:30:00Z', timeZone);

    expect(isInvoiceOverdue(invoice, today)).toBe(false);
  });

  test('is overdue after local midnight', () => {
    const today = getDay('2027-06-16T05:00:00Z', timeZone);

    expect(formatInvoiceTiming(invoice, today, timeZone)).toBe('1 day late');
  });

  test('shows 15 June', () => {
    expect(formatInvoiceTiming(invoice, '2027-06-01', timeZone)).toBe(
      'Due Jun 15',
    );
  });
});

test.each(['draft', 'paid', 'void'])(
  'a %s invoice is never overdue',
  status => {
    expect(
      isInvoiceOverdue({ status, dueDate: '2020-01-01' }, '2027-01-01'),
    ).toBe(false);
  },
);

test('Reversal: reversing 80.00 of 200.00 leaves it partially paid', () => {
  const invoice = deriveInvoice({
    ...buildWorkInvoice(20000, { status: 'paid' }),
    payments: [
      buildPayment({ amountCents: 12000 }),
      buildPayment({ amountCents: 8000, status: 'refunded' }),
    ],
  });

  expect(invoice.status).toBe('partially_paid');
  expect(getBalanceCents(invoice)).toBe(8000);
});

test.each([
  ['draft', 'draft'],
  ['sent', 'paid'],
])('a %s invoice of 0.00 is %s', (status, expectedStatus) => {
  expect(deriveInvoice({ ...buildWorkInvoice(0), status }).status).toBe(
    expectedStatus,
  );
});

test('paidCents and status always follow from the succeeded payments', () => {
  const paymentArbitrary = fc.record({
    amountCents: fc.integer({ min: 1, max: 4 }),
    status: fc.constantFrom('pending', 'succeeded', 'failed', 'refunded'),
  });
  fc.assert(
    fc.property(
      fc.array(paymentArbitrary, { maxLength: 8 }),
      fc.constantFrom('sent', 'partially_paid', 'paid'),
      (payments, status) => {
        let paidCents = 0;
        for (const payment of payments) {
          paidCents += payment.status === 'succeeded' ? payment.amountCents : 0;
        }
        const invoice = deriveInvoice({
          ...buildWorkInvoice(5),
          payments,
          status,
        });

        expect(invoice.paidCents).toBe(paidCents);
        expect(invoice.status === 'sent').toBe(paidCents === 0);
        expect(invoice.status === 'paid').toBe(paidCents >= 5);
      },
    ),
    { seed: 1 },
  );
});

describe('Deposit: 1,000.00 of taxable work at 10%', () => {
  const draft = buildWorkInvoice(100000, { status: 'draft', taxRate: 10 });

  test.each([
    ['paid', 40000, 70000],
    ['sent', 40000, 70000],
    ['draft', 40000, 110000],
    ['void', 40000, 110000],
    ['paid', 120000, 0],
  ])('a %s deposit of %i leaves %i', (status, totalCents, expectedCents) => {
    const deposit = { invoiceType: 'deposit', status, totalCents };

    expect(deriveInvoice(draft, [deposit])).toMatchObject({
      taxCents: 10000,
      totalCents: expectedCents,
    });
  });

  test('a draft loses its stored credit when the deposit is voided', () => {
    const deposit = {
      invoiceType: 'deposit',
      status: 'void',
      totalCents: 40000,
    };

    expect(
      deriveInvoice({ ...draft, depositCreditCents: 40000 }, [deposit])
        .totalCents,
    ).toBe(110000);
  });

  test('an issued invoice keeps its credit when the deposit is not cached', () => {
    const invoice = { ...draft, status: 'sent', depositCreditCents: 40000 };

    expect(deriveInvoice(invoice, []).totalCents).toBe(70000);
  });
});

test.each([
  [null, '2027-03-23'],
  ['2027-04-01', '2027-04-01'],
  ['2027-03-09', '2027-03-09'],
  ['2027-03-08', '2027-03-23'],
])('a draft with due date %s is issued due %s', (dueDate, expectedDueDate) => {
  expect(
    buildIssueFields({ dueDate }, { paymentTermsDays: 14 }, '2027-03-09'),
  ).toEqual({
    status: 'sent',
    issueDate: '2027-03-09',
    dueDate: expectedDueDate,
  });
});

test('a tax-exempt client defaults to rate 0', () => {
  expect(getDefaultTaxRate({ defaultTaxRate: 8 }, { taxExempt: true })).toBe(0);
});
