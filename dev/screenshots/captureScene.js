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
const LARGE_TEXT_VARIANT = {
  layout: 'large-text',
  viewport: PHONE_VIEWPORT,
  textScale: 2,
};
const APP_VARIANTS = [
  ...PHONE_VARIANTS,
  LARGE_TEXT_VARIANT,
  // The largest accessibility text size of iOS.
  {
    layout: 'largest-text',
    viewport: PHONE_VIEWPORT,
    textScale: 3.57,
    isOptional: true,
  },
];
const WEBSITE_VARIANTS = [
  { layout: 'desktop', viewport: DESKTOP_VIEWPORT },
  ...PHONE_VARIANTS,
  LARGE_TEXT_VARIANT,
];

const selectVariants = (scene, layout) =>
  (scene.isWebsite ? WEBSITE_VARIANTS : APP_VARIANTS).filter(variant =>
    layout ? variant.layout === layout : !variant.isOptional,
  );

/** A browser's text size setting changes the root font size. */
const setWebsiteTextScale = (page, textScale) =>
  page.evaluate(value => {
    document.documentElement.style.fontSize = `${value * 100}%`;
  }, textScale);

/** The preview entry reads the text scale from the URL whenever the history changes. */
const setAppTextScale = (page, textScale) =>
  page.evaluate(value => {
    const url = new URL(window.location.href);
    url.searchParams.set('textScale', value);
    window.history.replaceState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, textScale);

const applyVariant = async (
  page,
  { isWebsite },
  { viewport, colorScheme = 'light', textScale },
) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  if (textScale) {
    // react-native-web misses a colour scheme change that coincides with a render.
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await (isWebsite ? setWebsiteTextScale : setAppTextScale)(page, textScale);
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
};

/** Unlike a full-page screenshot, this keeps fixed bars at the bottom, where they cover no content. */
const fitViewportToPage = async page =>
  page.setViewportSize({
    width: page.viewportSize().width,
    height: await page.evaluate(() => document.documentElement.scrollHeight),
  });

const isWiderThanViewport = page =>
  page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);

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
  if (scene.render) {
    return { images: await scene.render(context), problems: [] };
  }
  const variants = selectVariants(scene, context.layout);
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
    await applyVariant(page, scene, variant);
    if (scene.isWebsite) {
      await fitViewportToPage(page);
    }
    images.push(await page.screenshot());
    if (await isWiderThanViewport(page)) {
      problems.push(`the ${variant.layout} layout scrolls horizontally`);
    }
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
