import { randomUUID } from 'node:crypto';
import { addDays, getToday } from '../../src/Core/dates';
import { buildInsertChange, buildUpdateChange } from '../stack/changes';
import {
  BUSINESS_DETAILS,
  ESTIMATES,
  JOB_TEMPLATES,
  PRICE_BOOK,
} from './catalogue';

export const generatePriceBookChanges = () =>
  PRICE_BOOK.map(item =>
    buildInsertChange('price_book_items', { id: randomUUID(), ...item }),
  );

const generateEstimate = (client, { title, lineItems }) => ({
  id: randomUUID(),
  clientId: client.id,
  title,
  taxRate: client.taxExempt ? 0 : BUSINESS_DETAILS.defaultTaxRate,
  lineItems: lineItems.map((line, sort) => ({
    id: randomUUID(),
    taxable: true,
    sort,
    ...line,
  })),
});

/** Returns the changes that create each of ESTIMATES and bring it to its status. */
export const generateEstimateChanges = (clients, timezone) =>
  ESTIMATES.flatMap(([clientName, templateKey, status]) => {
    const client = clients.find(({ name }) => name === clientName);
    const estimate = generateEstimate(client, JOB_TEMPLATES[templateKey]);
    const insert = buildInsertChange('estimates', estimate);
    if (status === 'draft') {
      return [insert];
    }
    const today = getToday(timezone);
    const changedFields = {
      status,
      issueDate: addDays(today, -2),
      expiryDate: addDays(today, 28),
      signerName: status === 'approved' ? clientName : null,
    };
    return [
      insert,
      buildUpdateChange('estimates', estimate.id, changedFields, {
        status: 'draft',
        issueDate: null,
        expiryDate: null,
        signerName: null,
      }),
    ];
  });
