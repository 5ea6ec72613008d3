import { execFileSync } from 'node:child_process';
import { JOB_TEMPLATES } from '../../seed/catalogue';
import { SIGNATURE_PATH } from '../billingBusiness';
import { createSingleJobBusiness, LONG_TEXT } from '../singleJobBusiness';

const renderPage = (pdf, pageNumber) =>
  execFileSync(
    'pdftoppm',
    ['-png', '-r', '90', '-f', pageNumber, '-l', pageNumber].map(String),
    { input: pdf },
  );

/** `createDocument(business)` returns the API path of the document to print. */
const buildScene = (name, createDocument, { text, pageCount = 1 } = {}) => ({
  name,
  render: async context => {
    const business = await createSingleJobBusiness(context, text);
    const path = await createDocument(business);
    const { accessToken } = business.owner.api.tokens;
    const response = await fetch(`${context.stack.url}${path}/pdf`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    const pdf = Buffer.from(await response.arrayBuffer());
    return Array.from({ length: pageCount }, (_, index) =>
      renderPage(pdf, index + 1),
    );
  },
});

const payInvoice =
  getAmountCents =>
  async ({ owner, invoice }) => {
    const path = `/invoices/${invoice.id}`;
    await owner.api.post(`${path}/payments`, {
      method: 'check',
      reference: '1042',
      amountCents: getAmountCents(invoice),
    });
    return path;
  };

const updateDocument =
  (documentType, fields) =>
  async ({ owner, [documentType]: { id } }) => {
    const path = `/${documentType}s/${id}`;
    await owner.api.patch(path, fields);
    return path;
  };

const MANY_LINES = Object.values(JOB_TEMPLATES).flatMap(
  template => template.lineItems,
);

export default [
  buildScene(
    'invoice',
    payInvoice(() => 5000),
  ),
  buildScene(
    'receipt',
    payInvoice(invoice => invoice.totalCents),
  ),
  buildScene('void', updateDocument('invoice', { status: 'void' })),
  buildScene(
    'estimate',
    updateDocument('estimate', {
      status: 'approved',
      signerName: 'Dana Reyes',
      signaturePath: SIGNATURE_PATH,
    }),
  ),
  buildScene(
    'long',
    payInvoice(() => 5000),
    {
      text: {
        ...LONG_TEXT,
        lineItems: [...LONG_TEXT.lineItems, ...MANY_LINES],
      },
      pageCount: 2,
    },
  ),
];
