const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-flex; gap: 16px; padding: 16px; align-items: flex-start; background: #d7dbe4; }
  img { border-radius: 20px; }`;

/** Writes the PNG buffers in `images` side by side to `file`. */
export const writeContactSheet = async (browser, images, file) => {
  const page = await browser.newPage();
  const elements = images.map(
    png => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(
    `<style>${SHEET_STYLE}</style><main>${elements.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: file });
  await page.close();
};
