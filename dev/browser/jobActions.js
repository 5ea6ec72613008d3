/** Steps that the browser tests and the screenshot scenes of jobs share. Each takes a device. */

/** Sets the TimeField (value HH:mm) or DateField (value YYYY-MM-DD) named `label`. */
export const chooseDateOrTime = async ({ page, tap }, label, value) => {
  await tap(new RegExp(`^${label}, `));
  const dialog = page.getByRole('dialog', { name: label });
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'Done' }).click();
};

export const chooseOption = ({ page }, label, optionLabel) =>
  page
    .getByRole('combobox', { name: label })
    .selectOption({ label: optionLabel });

export const fillField = ({ page }, label, text) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

export const chooseClient = async ({ page, tap }, name) => {
  await tap(/^Client, /);
  await page.getByRole('dialog').getByRole('button', { name }).click();
};

export const addNewClient = async (device, name) => {
  await device.tap(/^Client, /);
  await device.tap('New client');
  await fillField(device, 'Name', name);
  await device.tap('Add client');
};

export const addLineItem = async (
  device,
  { description, quantity, unitPrice },
) => {
  await device.tap('Add line item');
  const dialog = device.page.getByRole('dialog');
  await dialog.getByLabel('Description').fill(description);
  await dialog.getByLabel('Quantity').fill(quantity);
  await dialog.getByLabel('Unit price').fill(unitPrice);
  await dialog.getByRole('button', { name: 'Add line' }).click();
  await dialog.first().waitFor({ state: 'hidden' });
};

export const addNote = async (device, text) => {
  await device.tap('Add note');
  await fillField(device, 'Note', text);
  await device.tap('Save note');
};

/** Runs in the page. Returns a base64 PNG of an appliance's model plate. */
const drawModelPlate = () => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 800,
    height: 600,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = 'slategray';
  context.fillRect(0, 0, 800, 600);
  context.fillStyle = 'gainsboro';
  context.fillRect(140, 150, 520, 300);
  context.fillStyle = 'black';
  context.font = '40px monospace';
  ['MODEL  GF-8040', 'SERIAL 1911-2207', 'INPUT  80,000 BTU'].forEach(
    (line, index) => context.fillText(line, 190, 245 + index * 70),
  );
  return canvas.toDataURL().split(',')[1];
};

export const takePhoto = async ({ page, tap }) => {
  const buffer = Buffer.from(await page.evaluate(drawModelPlate), 'base64');
  await tap('Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tap('Take photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
};
