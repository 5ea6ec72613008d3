import { findAccessibilityViolations } from '../browser/accessibility';
import {
  DESKTOP_VIEWPORT,
  openBrowserDevice,
  PHONE_VIEWPORT,
} from '../browser/device';

// Lists measure their rows over a few frames after the data arrives.
const LAYOUT_DELAY_MS = 350;

const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Each layout is one page load; its colour schemes are captured without reloading. */
const APP_LAYOUTS = [
  { name: 'phone', viewport: PHONE_VIEWPORT, colorSchemes: ['light', 'dark'] },
  { name: 'narrow', viewport: NARROW_VIEWPORT, colorSchemes: ['light'] },
  {
    name: 'large-text',
    viewport: PHONE_VIEWPORT,
    colorSchemes: ['light'],
    query: { textScale: '2' },
  },
];

const WEBSITE_LAYOUTS = [
  { name: 'desktop', viewport: DESKTOP_VIEWPORT, colorSchemes: ['light'] },
  ...APP_LAYOUTS.slice(0, 2),
];

export const getLayouts = scene =>
  scene.isWebsite ? WEBSITE_LAYOUTS : APP_LAYOUTS;

/** Returns `{images: [{name, png}], problems}` for one layout of `scene`. */
export const captureScene = async (scene, layout, { browser, stack, seed }) => {
  const fixture = await scene.prepare?.({ stack, seed });
  const device = await openBrowserDevice(browser, {
    url: scene.isWebsite ? stack.url : stack.previewUrl,
    viewport: layout.viewport,
    member: fixture?.member ?? seed.members[scene.member],
    location: scene.location,
    query: { ...scene.query, ...layout.query },
  });
  const { page } = device;
  const images = [];
  const problems = [];
  try {
    await scene.arrange?.({ device, page, stack, seed, fixture });
  } catch (error) {
    problems.push(error.message);
  }
  for (const colorScheme of layout.colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    images.push({
      name: `${layout.name}-${colorScheme}`,
      png: await page.screenshot({ fullPage: scene.isWebsite }),
    });
    if (layout.name === 'phone') {
      problems.push(...(await findAccessibilityViolations(page)));
    }
  }
  await device.close();
  return { images, problems: [...problems, ...device.pageErrors] };
};
