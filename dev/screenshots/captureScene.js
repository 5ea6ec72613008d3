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

/** Opens a device and arranges the scene on it. A failure is added to `problems`, so that it is still captured. */
const openScene = async (
  scene,
  { browser, stack, seed },
  viewport,
  problems,
) => {
  const fixture = await scene.prepare?.({ stack, seed });
  const device = await openBrowserDevice(browser, {
    url: scene.isWebsite ? stack.url : stack.previewUrl,
    viewport,
    member: fixture?.member ?? seed.members[scene.member],
    location: scene.location,
    query: scene.query,
  });
  try {
    await scene.arrange?.({ device, page: device.page, stack, seed, fixture });
  } catch (error) {
    problems.push(error.message);
  }
  return device;
};

/** Returns `{images, problems}`: a PNG buffer for each variant of `scene`, or only those of `context.layout`. */
export const captureScene = async (scene, context) => {
  const variants = (scene.isWebsite ? WEBSITE_VARIANTS : APP_VARIANTS).filter(
    variant => !context.layout || variant.layout === context.layout,
  );
  const images = [];
  const problems = [];
  const mainDevice = await openScene(scene, context, PHONE_VIEWPORT, problems);
  const devices = [mainDevice];
  // An open sheet does not follow a change of the window's height, which never happens on a phone.
  const hasOpenSheet = (await mainDevice.page.getByRole('dialog').count()) > 0;

  for (const variant of variants) {
    let { page } = mainDevice;
    if (hasOpenSheet && variant.viewport !== PHONE_VIEWPORT) {
      devices.push(await openScene(scene, context, variant.viewport, problems));
      page = devices.at(-1).page;
    }
    await applyVariant(page, variant);
    images.push(await page.screenshot({ fullPage: scene.isWebsite }));
    if (variant.isAudited) {
      problems.push(...(await findAccessibilityViolations(page)));
    }
  }
  await Promise.all(devices.map(device => device.close()));
  return {
    images,
    problems: [...problems, ...devices.flatMap(device => device.pageErrors)],
  };
};
