const KEY_PREFIX = `${window.location.origin}/stored/`;

const objectUrls = new Map();

const openCache = () => caches.open('fileStore');
const getKey = name => KEY_PREFIX + encodeURIComponent(name);

const readBlob = async name =>
  (await (await openCache()).match(getKey(name)))?.blob();

const writeBlob = async (name, blob) => {
  await (await openCache()).put(getKey(name), new Response(blob));
  objectUrls.delete(name);
};

export const fileStore = {
  saveFile: async (name, uri) =>
    writeBlob(name, await (await fetch(uri)).blob()),

  async getUri(name) {
    const blob = await readBlob(name);
    if (!blob) {
      return null;
    }
    if (!objectUrls.has(name)) {
      objectUrls.set(name, URL.createObjectURL(blob));
    }
    return objectUrls.get(name);
  },

  async downloadFile(name, url, headers) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      await writeBlob(name, await response.blob());
    }
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
    };
  },

  async uploadFile(name, url, headers, fields) {
    const form = new FormData();
    Object.entries(fields).forEach(([key, value]) => form.append(key, value));
    form.append('file', await readBlob(name), name);
    const response = await fetch(url, { method: 'POST', headers, body: form });
    return { status: response.status, body: await response.text() };
  },

  async deleteFile(name) {
    await (await openCache()).delete(getKey(name));
  },

  listFiles: async () =>
    (await (await openCache()).keys()).map(({ url }) =>
      decodeURIComponent(url.slice(KEY_PREFIX.length)),
    ),
};
