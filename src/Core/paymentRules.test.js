import {
  canReversePayment,
  validatePaymentAmount,
  validateVoid,
} from './paymentRules';

const USD = { currency: 'USD', currencyDigits: 2 };

describe('validatePaymentAmount', () => {
  const invoice = {
    status: 'partially_paid',
    totalCents: 11000,
    paidCents: 5000,
    payments: [],
  };

  test.each([
    ['60', undefined],
    ['60.01', "That's more than the $60.00 balance."],
    ['0', 'Enter an amount above zero.'],
    ['sixty', 'Enter an amount such as $45.00.'],
  ])('%s gives %s', (text, expectedMessage) => {
    expect(validatePaymentAmount(text, invoice, USD)).toBe(expectedMessage);
  });

  test('refuses the amount that a card session reserves', () => {
    const payments = [{ status: 'pending', amountCents: 2000 }];

    expect(validatePaymentAmount('41', { ...invoice, payments }, USD)).toMatch(
      /card payment is in progress/,
    );
  });
});

describe('canReversePayment', () => {
  const payment = {
    status: 'succeeded',
    method: 'cash',
    recordedBy: 'sam',
    receivedAt: '2027-06-10T17:00:00Z',
    recordedAt: '2027-06-16T01:30:00Z',
  };
  const technician = {
    memberId: 'sam',
    isManager: false,
    today: '2027-06-15',
    timeZone: 'America/Chicago',
  };

  test.each([
    ['a technician, their own, backdated but recorded today', {}, {}, true],
    ['a technician, on the next day', {}, { today: '2027-06-16' }, false],
    ["a technician, another's", { recordedBy: 'jo' }, {}, false],
    ["a manager, another's", { recordedBy: 'jo' }, { isManager: true }, true],
    ['a card', { method: 'card_present' }, { isManager: true }, false],
    ['a reversed payment', { status: 'refunded' }, { isManager: true }, false],
  ])('%s', (_title, paymentFields, memberFields, expected) => {
    expect(
      canReversePayment(
        { ...payment, ...paymentFields },
        { ...technician, ...memberFields },
      ),
    ).toBe(expected);
  });
});

describe('validateVoid', () => {
  const deposit = { invoiceType: 'deposit', status: 'sent', payments: [] };

  test.each([
    ['succeeded', expect.stringMatching(/Reverse the payments/)],
    ['pending', expect.stringMatching(/in progress/)],
    ['refunded', undefined],
  ])('an invoice with a %s payment', (status, expectedMessage) => {
    expect(validateVoid({ payments: [{ status }] }, [])).toEqual(
      expectedMessage,
    );
  });

  test.each([
    ['sent', expect.stringMatching(/credited/)],
    ['draft', undefined],
    ['void', undefined],
  ])('a deposit whose final invoice is %s', (status, expectedMessage) => {
    expect(validateVoid(deposit, [deposit, { status }])).toEqual(
      expectedMessage,
    );
  });
});
