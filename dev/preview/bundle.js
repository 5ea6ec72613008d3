import fs from 'node:fs';
import path from 'node:path';
import Metro from 'metro';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';

const ENTRY_MODULE = 'dev/preview/index';
const BUNDLE_FILE = path.join(BUILD_DIRECTORY, 'preview', 'bundle.js');

const loadMetroConfig = () =>
  Metro.loadConfig({
    cwd: ROOT_DIRECTORY,
    config: path.join(__dirname, 'metro.config.js'),
  });

/** Builds the production bundle once; unminified, its stack traces are readable. Returns `{serveBundle, stop}`. */
export const buildProductionBundle = async ({ isMinified = false } = {}) => {
  const { code } = await Metro.runBuild(await loadMetroConfig(), {
    entry: `${ENTRY_MODULE}.js`,
    platform: 'web',
    dev: false,
    minify: isMinified,
  });
  fs.mkdirSync(path.dirname(BUNDLE_FILE), { recursive: true });
  fs.writeFileSync(BUNDLE_FILE, code);
  const serveBundle = (request, response) => {
    response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
    response.end(code);
  };
  return { serveBundle, stop: () => {} };
};

/** Watches the source and rebuilds on each page load. Returns `{serveBundle, stop}`. */
export const watchDevelopmentBundle = async () => {
  const metro = await Metro.createConnectMiddleware(await loadMetroConfig());
  const serveBundle = (request, response) => {
    request.url = `/${ENTRY_MODULE}.bundle?platform=web&dev=true`;
    metro.middleware(request, response, () => response.writeHead(404).end());
  };
  return { serveBundle, stop: metro.end };
};
