/**
 * Returns a scene with `sceneFields` that runs each step in turn.
 * A string or a pattern taps that button; a function receives the argument of `arrange`.
 */
export const buildStepScene = (name, sceneFields, ...steps) => ({
  name,
  ...sceneFields,
  arrange: async context => {
    for (const step of steps.flat()) {
      await (typeof step === 'function'
        ? step(context)
        : context.device.tap(step));
    }
  },
});

export const openTab =
  name =>
  ({ device }) =>
    device.openTab(name);

export const openFromMore = name => [openTab('More'), new RegExp(`^${name}`)];

export const goOffline = ({ device }) => device.setOffline(true);

export const fillSearch =
  query =>
  ({ page }) =>
    page.getByRole('searchbox').last().fill(query);

export const fillText =
  (name, text) =>
  ({ page }) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);

const findText = (page, text) =>
  page.getByText(text).filter({ visible: true }).last();

export const waitForText =
  text =>
  ({ page }) =>
    findText(page, text).waitFor();

export const scrollToText =
  text =>
  ({ page }) =>
    findText(page, text).evaluate(element => element.scrollIntoView());
