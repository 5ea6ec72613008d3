import { buildResponse } from '../../test/fakes/fetch';
import { buildFileStore } from '../../test/fakes/fileStore';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const PICKED_PHOTO = {
  uri: 'file:///camera/photo.png',
  width: 1,
  height: 1,
  contentType: 'image/png',
};

/**
 * Returns a fetch to the real server that fails when injectFault(name) is true. onResult(change, result) receives
 * every answer to POST /changes, also one whose response is then dropped.
 */
export const createFaultyFetch =
  ({ injectFault, onResult = () => {} }) =>
  async request => {
    if (injectFault('droppedRequest')) {
      throw new TypeError('The request was dropped');
    }
    if (request.headers.has('Authorization') && injectFault('expiredToken')) {
      return buildResponse(401, { code: 'unauthorized', message: 'Expired.' });
    }
    const sentBody = request.url.endsWith('/changes')
      ? await request.clone().json()
      : null;
    const response = await fetch(request);
    const text = await response.text();
    if (sentBody && response.ok) {
      JSON.parse(text).results.forEach((result, index) =>
        onResult(sentBody.changes[index], result),
      );
    }
    if (injectFault('droppedResponse', request)) {
      throw new TypeError('The response was dropped');
    }
    return new Response(text || null, { status: response.status });
  };

/** Returns a fileStore whose uploads send a real multipart request through `fetch`. */
export const createUploadingFileStore = fetch =>
  buildFileStore({
    upload: async ({ url, headers, fields }) => {
      const body = new FormData();
      Object.entries(fields).forEach(entry => body.append(...entry));
      body.append('file', new Blob([ONE_PIXEL_PNG]), 'photo.png');
      const response = await fetch(
        new Request(url, { method: 'POST', headers, body }),
      );
      return { status: response.status, body: await response.text() };
    },
  });
