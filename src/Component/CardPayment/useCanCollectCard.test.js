import { screen } from '@testing-library/react-native';
import {
  buildInvoice,
  buildMember,
  buildOrganisation,
} from '../../../test/factories';
import { buildCardReader } from '../../../test/fakes/cardReader';
import { renderElement } from '../../../test/renderScreen';
import CollectCardButton from './CollectCardButton';
import useCanCollectCard from './useCanCollectCard';

const ACCEPTANCE = { cardAcceptanceEnabled: true, paymentAccountId: 'account' };

const CardAction = ({ invoice }) =>
  useCanCollectCard(invoice) && <CollectCardButton invoiceId={invoice.id} />;

const renderCardAction = async ({
  invoice = buildInvoice(),
  ...options
} = {}) => {
  await renderElement(<CardAction invoice={invoice} />, {
    organisation: buildOrganisation(ACCEPTANCE),
    member: buildMember({ role: 'technician', tapToPayEligible: true }),
    ...options,
  });
  return screen.queryByRole('button', { name: 'Collect card' });
};

test('Collect card is shown when the business, member and device allow it', async () => {
  expect(await renderCardAction()).toBeEnabled();
});

test('Collect card is disabled offline', async () => {
  expect(await renderCardAction({ isOnline: false })).toBeDisabled();
});

test.each([
  ['the server has no gateway', { services: { cardGateway: false } }],
  [
    'card acceptance is off',
    {
      organisation: buildOrganisation({
        ...ACCEPTANCE,
        cardAcceptanceEnabled: false,
      }),
    },
  ],
  ['the member is not eligible', { member: buildMember() }],
  [
    'the device cannot read cards',
    { platform: { cardReader: buildCardReader({ isSupported: false }) } },
  ],
  ['the invoice is void', { invoice: buildInvoice({ status: 'void' }) }],
])('Collect card is hidden when %s', async (condition, options) => {
  expect(await renderCardAction(options)).toBeNull();
});
