import { findAccessibilityViolations } from '../browser/accessibility';
import {
  DESKTOP_VIEWPORT,
  openBrowserDevice,
  PHONE_VIEWPORT,
} from '../browser/device';

// Lists measure their rows over a few frames after a change.
const LAYOUT_DELAY_MS = 300;

const NARROW_VIEWPORT = { width: 320, height: 640 };

const PHONE_VARIANTS = [
  { layout: 'phone', viewport: PHONE_VIEWPORT, isAudited: true },
  {
    layout: 'phone',
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    isAudited: true,
  },
  { layout: 'narrow', viewport: NARROW_VIEWPORT },
];
const APP_VARIANTS = [
  ...PHONE_VARIANTS,
  { layout: 'large-text', viewport: PHONE_VIEWPORT, textScale: 2 },
];
const WEBSITE_VARIANTS = [
  { layout: 'desktop', viewport: DESKTOP_VIEWPORT },
  ...PHONE_VARIANTS,
];

/** The preview entry reads the text scale from the URL whenever the history changes. */
const setTextScale = (page, textScale) =>
  page.evaluate(value => {
    const url = new URL(window.location.href);
    url.searchParams.set('textScale', value);
    window.history.replaceState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, textScale);

const applyVariant = async (
  page,
  { viewport, colorScheme = 'light', textScale },
) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  if (textScale) {
    await setTextScale(page, textScale);
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
};

/** Returns `{images, problems}`: a PNG buffer for each variant of `scene`, or only those of `layout`. */
export const captureScene = async (scene, { browser, stack, seed, layout }) => {
  const variants = (scene.isWebsite ? WEBSITE_VARIANTS : APP_VARIANTS).filter(
    variant => !layout || variant.layout === layout,
  );
  const fixture = await scene.prepare?.({ stack, seed });
  const device = await openBrowserDevice(browser, {
    url: scene.isWebsite ? stack.url : stack.previewUrl,
    member: fixture?.member ?? seed.members[scene.member],
    location: scene.location,
    query: scene.query,
  });
  const { page } = device;
  const images = [];
  const problems = [];
  try {
    await scene.arrange?.({ device, page, stack, seed, fixture });
  } catch (error) {
    problems.push(error.message);
  }
  for (const variant of variants) {
    await applyVariant(page, variant);
    images.push(await page.screenshot({ fullPage: scene.isWebsite }));
    if (variant.isAudited) {
      problems.push(...(await findAccessibilityViolations(page)));
    }
  }
  await device.close();
  return { images, problems: [...problems, ...device.pageErrors] };
};
