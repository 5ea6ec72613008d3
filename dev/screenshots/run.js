/**
 * Writes each scene to build/screenshots/<file>-<scene>.png, with its layouts side by side.
 * Exits with status 1 when a scene fails, a page scrolls horizontally or axe reports a serious violation.
 *
 *   npm run screenshots -- [--layout phone|narrow|large-text|largest-text|desktop] [name pattern]
 *
 * A file in scenes/ exports an array of scenes:
 *   name        file name suffix
 *   member      key of `seed.members` to sign in as; omitted for a signed-out device
 *   isWebsite   opens the website, at desktop and phone widths, in place of the app
 *   query       parameters for the preview's stand-ins
 *   location    {lat, lng}; grants the location permission
 *   prepare     async ({stack, seed}) => fixture; `fixture.member` overrides `member`
 *   arrange     async ({device, page, stack, seed, fixture}) => void; reaches the state
 *   render      async ({stack, seed}) => PNG buffers; replaces the browser and the fields above
 * Scenes share the seeded business, so one that writes goes offline or prepares its own business.
 */
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import moment from 'moment-timezone';
import { launchChromium } from '../browser/launchChromium';
import { startPreviewStack } from '../browser/startPreviewStack';
import { seedDatabase } from '../seed/seedDatabase';
import { BUILD_DIRECTORY } from '../stack/paths';
import { runScript } from '../stack/prerequisites';
import { captureScene } from './captureScene';
import { writeContactSheet } from './contactSheet';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const loadScenes = () =>
  fs.readdirSync(SCENE_DIRECTORY).flatMap(file =>
    require(path.join(SCENE_DIRECTORY, file)).default.map(scene => ({
      ...scene,
      name: `${path.basename(file, '.js')}-${scene.name}`,
    })),
  );

/** Returns a time zone where it is mid-morning, so that the seeded day has jobs in every status. */
const findMorningTimeZone = () =>
  moment.tz.names().find(name => {
    const time = moment.tz(name).format('HH:mm');
    return (
      /^(America|Asia|Europe|Pacific|Atlantic)\//.test(name) &&
      time >= '09:35' &&
      time < '10:35'
    );
  });

const writeScene = async (scene, context) => {
  const { images, problems } = await captureScene(scene, context);
  const file = path.join(OUTPUT_DIRECTORY, `${scene.name}.png`);
  if (images.length === 0) {
    return;
  }
  await writeContactSheet(context.browser, images, file);
  console.log(path.relative(process.cwd(), file));
  for (const problem of new Set(problems)) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
};

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { layout: { type: 'string' } },
    allowPositionals: true,
  });
  const pattern = new RegExp(positionals.join('|'));
  const scenes = loadScenes().filter(scene => pattern.test(scene.name));
  const stack = await startPreviewStack();
  const browser = await launchChromium();
  try {
    const seed = await seedDatabase(stack, findMorningTimeZone());
    for (const scene of scenes) {
      await writeScene(scene, { browser, stack, seed, ...values });
    }
  } finally {
    await browser.close();
    await stack.stop();
  }
});
