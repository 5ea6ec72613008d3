import ReactNativeBlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';

const { fs } = ReactNativeBlobUtil;

// Android's stored_file_paths.xml exposes this directory to the share sheet.
const DIRECTORY = `${fs.dirs.DocumentDir}/stored`;
const TRANSFER_TIMEOUT_MS = 120_000;

const getPath = name => `${DIRECTORY}/${name}`;
const getFileUri = name => `file://${getPath(encodeURIComponent(name))}`;

const createDirectory = () =>
  fs.mkdir(DIRECTORY).catch(error => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });

const deletePath = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

/** Gives write a temporary path, so an interrupted write never leaves a partial file in DIRECTORY. */
const withTemporaryPath = async write => {
  const temporaryPath = `${fs.dirs.CacheDir}/${uuid.v4()}`;
  try {
    return await write(temporaryPath);
  } finally {
    await deletePath(temporaryPath);
  }
};

const moveIntoDirectory = async (temporaryPath, name) => {
  await createDirectory();
  // On iOS, mv fails when the destination exists.
  await deletePath(getPath(name));
  await fs.mv(temporaryPath, getPath(name));
};

// Android applies no timeout to fetch, and no read timeout to a download.
const waitWithTimeout = async (promise, abort) => {
  const timer = setTimeout(abort, TRANSFER_TIMEOUT_MS);
  try {
    return await promise;
  } finally {
    clearTimeout(timer);
  }
};

const lowerCaseKeys = headers =>
  Object.fromEntries(
    Object.entries(headers).map(([key, value]) => [key.toLowerCase(), value]),
  );

/** Durable files in one flat directory. A transfer rejects only when no response arrives. */
export const fileStore = {
  saveFile: (name, uri) =>
    withTemporaryPath(async temporaryPath => {
      const sourcePath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
      await fs.cp(sourcePath, temporaryPath);
      await moveIntoDirectory(temporaryPath, name);
    }),

  /** Do not persist the result: iOS moves the app's container at each update. */
  getUri: async name =>
    (await fs.exists(getPath(name))) ? getFileUri(name) : null,

  /** Stores the body only for status 200. Header names are in lower case. */
  downloadFile: (name, url, headers) =>
    withTemporaryPath(async path => {
      const task = ReactNativeBlobUtil.config({ path }).fetch(
        'GET',
        url,
        headers,
      );
      const info = (await waitWithTimeout(task, () => task.cancel())).info();
      if (info.status === 200) {
        await moveIntoDirectory(path, name);
      }
      return { status: info.status, headers: lowerCaseKeys(info.headers) };
    }),

  /** Posts fields, then the part `file`, as multipart. `body` is the response text. */
  async uploadFile(name, url, headers, fields) {
    const form = new FormData();
    Object.entries(fields).forEach(([key, value]) => form.append(key, value));
    form.append('file', {
      uri: getFileUri(name),
      name,
      type: 'application/octet-stream',
    });
    const controller = new AbortController();
    const response = await waitWithTimeout(
      fetch(url, {
        method: 'POST',
        headers,
        body: form,
        signal: controller.signal,
      }),
      () => controller.abort(),
    );
    return { status: response.status, body: await response.text() };
  },

  deleteFile: name => deletePath(getPath(name)),

  listFiles: async () => ((await fs.exists(DIRECTORY)) ? fs.ls(DIRECTORY) : []),
};
