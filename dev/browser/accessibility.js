import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs in the page. It corrects three things that exist only in the browser's rendering of the app. */
const runAxe = async () => {
  // react-native-web's Modal wraps the app's named dialog in an unnamed one, which a phone does not have.
  // The wrapper loses its role while another dialog covers it.
  for (const wrapper of document.querySelectorAll(
    '[aria-modal]:not([aria-label]):has([role=dialog])',
  )) {
    wrapper.role = 'dialog';
    wrapper.ariaLabel = wrapper.querySelector('[role=dialog]').ariaLabel;
  }
  // An avatar is a picture, but axe counts its initials as part of the button's visible label.
  const pictures = [
    ...document.querySelectorAll('[role=button] [aria-hidden=true]'),
  ];
  pictures.forEach(({ style }) => style.setProperty('visibility', 'hidden'));
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    elementRef: true,
  });
  // axe omits the text that a list's edge cuts off a row, so a label mismatch is confirmed on an unclipped copy.
  const labelViolation = violations.find(
    ({ id }) => id === 'label-content-name-mismatch',
  );
  for (const node of labelViolation?.nodes.splice(0) ?? []) {
    const copy = document.body.appendChild(node.element.cloneNode(true));
    Object.assign(copy.style, { position: 'fixed', top: 0, left: 0 });
    const result = await window.axe.run(copy, { runOnly: [labelViolation.id] });
    copy.remove();
    if (result.passes.length === 0) {
      labelViolation.nodes.push(node);
    }
  }
  pictures.forEach(({ style }) => style.removeProperty('visibility'));
  return violations.filter(({ nodes }) => nodes.length > 0);
};

/** Runs axe on `page` and returns one line for each serious or critical violation. */
export const findAccessibilityViolations = async page => {
  // Evaluation, unlike a script element, is not subject to the page's content security policy.
  await page.evaluate(axe.source);
  return (await page.evaluate(runAxe))
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 240)}`);
};
