import path from 'node:path';
import { openBrowserDevice } from '../../../dev/browser/device';
import { launchChromium } from '../../../dev/browser/launchChromium';
import { BUILD_DIRECTORY } from '../../../dev/stack/paths';

/** The server that all browser tests share: `{url, previewUrl, environment, logFile, services}`. */
export const stack = JSON.parse(process.env.PREVIEW_STACK);

let browser;
let devices = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const openDevices = devices;
  devices = [];
  // The last state of each device is kept for diagnosing a failure.
  const testName = expect.getState().currentTestName.replace(/\W+/g, '-');
  for (const [index, device] of openDevices.entries()) {
    await device.page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'browser', `${testName}-${index}.png`),
    });
    await device.close();
  }
  expect(openDevices.flatMap(device => device.pageErrors)).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the app (or `options.url`) on a new device, which is closed after the test. */
export const openDevice = async options => {
  const device = await openBrowserDevice(browser, {
    url: stack.previewUrl,
    ...options,
  });
  devices.push(device);
  return device;
};

const expectState = async (locator, state, options) => {
  try {
    await locator
      .filter({ visible: true })
      .first()
      .waitFor({ state, ...options });
  } catch (error) {
    const tree = await locator.page().locator('body').ariaSnapshot();
    throw new Error(`${error.message}\nAccessibility tree:\n${tree}`);
  }
};

/** Waits until an element that matches `locator` is visible. */
export const expectVisible = (locator, options) =>
  expectState(locator, 'visible', options);

/** Waits until no element that matches `locator` is visible. */
export const expectHidden = (locator, options) =>
  expectState(locator, 'hidden', options);
