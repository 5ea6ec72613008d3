import { buildOrganisation } from '../../test/factories';
import { parseSuggestedLineItems } from './assistantReply';

const organisation = buildOrganisation();
const LINE_ITEMS = [
  { description: 'Labor', quantity: 1.5, unitPriceCents: 9500 },
  { description: 'Heat exchanger', quantity: 1, unitPriceCents: 125000 },
];

test.each([
  ['plain rows', 'Labor | 1.5 | 95\nHeat exchanger | 1 | $1,250.00'],
  ['a list', '1. **Labor** | 1.5 | $95.00\n- Heat exchanger | 1 | 1250'],
  [
    'a table',
    '| Item | Qty | Price |\n|---|:-:|--:|\n| Labor | 1.5 | 95 |\n| Heat exchanger | 1 | 1250 |',
  ],
])('line items are read from %s', (_name, reply) => {
  expect(parseSuggestedLineItems(reply, organisation)).toEqual({
    lineItems: LINE_ITEMS,
    text: '',
  });
});

test('text around the rows is kept', () => {
  expect(
    parseSuggestedLineItems('Try these:\n\nLabor | 1 | 95', organisation).text,
  ).toBe('Try these:');
});

test.each([
  ['no rows', 'Hi Dana, thanks for having us.'],
  ['a signature', 'Sam | Northside Heating'],
  ['one unreadable price', 'Labor | 1 | 95\nFilter | 1 | about 20'],
  ['a zero quantity', 'Labor | 0 | 95'],
  ['a negative price', 'Discount | 1 | -20'],
])('a reply with %s stays plain text', (_name, reply) => {
  expect(parseSuggestedLineItems(reply, organisation)).toBeNull();
});
