import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs axe on `page` and returns one line for each serious or critical violation. */
export const findAccessibilityViolations = async page => {
  // Evaluation, unlike a script element, is not subject to the page's content security policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 240)}`);
};
