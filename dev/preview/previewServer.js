import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { createProxyServer } from 'http-proxy-3';
import sirv from 'sirv';
import { listenOnLoopback } from '../stack/network';
import { ROOT_DIRECTORY } from '../stack/paths';

const PREVIEW_PATH = '/preview/';
const ASSET_PATTERN =
  /^\/preview\/assets(\/(?:node_modules|src)\/.+\.(?:css|png|ttf|woff2?))$/;

/**
 * Serves the browser preview under /preview/ and proxies every other path to `apiUrl`, so the API
 * needs no CORS. Returns `{url, stop}`.
 */
export const startPreviewServer = async ({ apiUrl, bundle, port = 0 }) => {
  const indexPage = fs.readFileSync(path.join(__dirname, 'index.html'));
  const serveAsset = sirv(ROOT_DIRECTORY, { dev: true });
  const proxy = createProxyServer({ target: apiUrl });
  // An unreachable API must look like a dropped connection, as it does on a phone.
  proxy.on('error', (error, request) => request.socket.destroy(error));

  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, apiUrl);
    const assetPath = ASSET_PATTERN.exec(pathname)?.[1];
    if (pathname === PREVIEW_PATH) {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(indexPage);
    } else if (pathname === `${PREVIEW_PATH}bundle.js`) {
      bundle.serveBundle(request, response);
    } else if (assetPath) {
      request.url = assetPath;
      serveAsset(request, response);
    } else {
      proxy.web(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head),
  );

  const origin = await listenOnLoopback(server, port);
  const stop = () => {
    server.close();
    server.closeAllConnections();
  };
  return { url: origin + PREVIEW_PATH, stop };
};
