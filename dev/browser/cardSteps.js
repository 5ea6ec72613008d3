export const CARD_LOCATION = { lat: 39.7589, lng: -84.1916 };

export const openOnlyInvoice = async device => {
  await device.openTab('Invoices');
  await device.tap(/Dana Reyes.*INV-0001/);
};

export const openCollectPayment = async device => {
  await openOnlyInvoice(device);
  await device.tap('Collect card');
};

export const startCardRead = device => device.tap('Tap to Pay on iPhone');

export const getHeading = ({ page }, name) =>
  page.getByRole('heading', { name, exact: true });
