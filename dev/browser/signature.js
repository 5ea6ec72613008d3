const STROKE_POINTS = [
  [60, 30],
  [90, 95],
  [130, 45],
  [170, 90],
  [240, 70],
];

/** Draws one stroke on the signature pad with the mouse. */
export const drawSignature = async page => {
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [offsetX, offsetY] of STROKE_POINTS) {
    await page.mouse.move(x + offsetX, y + offsetY, { steps: 2 });
  }
  await page.mouse.up();
};
