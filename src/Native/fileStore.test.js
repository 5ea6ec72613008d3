import ReactNativeBlobUtil from 'react-native-blob-util';
import { fileStore } from './fileStore';

const mockFiles = new Map();

// Follows iOS, the stricter platform: mkdir and mv fail when the target exists.
jest.mock('react-native-blob-util', () => {
  const createEntry = (path, content) => {
    if (mockFiles.has(path)) {
      throw Object.assign(new Error(`${path} exists`), { code: 'EEXIST' });
    }
    mockFiles.set(path, content);
  };
  return {
    config: jest.fn(),
    fs: {
      dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
      exists: async path => mockFiles.has(path),
      mkdir: async path => createEntry(path, 'directory'),
      unlink: async path => mockFiles.delete(path),
      cp: async (source, target) => createEntry(target, mockFiles.get(source)),
      mv: async (source, target) => {
        createEntry(target, mockFiles.get(source));
        mockFiles.delete(source);
      },
      ls: async directory =>
        [...mockFiles.keys()]
          .filter(path => path.startsWith(`${directory}/`))
          .map(path => path.slice(directory.length + 1)),
    },
  };
});

const PDF_URL = 'https://tallyvan.test/invoices/1/pdf';
const PDF_PATH = '/documents/stored/invoice.pdf';

const downloadPdf = (status, content) => {
  ReactNativeBlobUtil.config.mockImplementation(({ path }) => ({
    fetch: async () => {
      mockFiles.set(path, content);
      return { info: () => ({ status, headers: { ETag: 'v1' } }) };
    },
  }));
  return fileStore.downloadFile('invoice.pdf', PDF_URL, {});
};

beforeEach(() => mockFiles.clear());
afterEach(() => jest.useRealTimers());

test('saveFile copies the file of a percent-encoded URI', async () => {
  mockFiles.set('/tmp/my photo.jpg', 'pixels');

  await fileStore.saveFile('photo.jpg', 'file:///tmp/my%20photo.jpg');

  expect(mockFiles.get('/documents/stored/photo.jpg')).toBe('pixels');
});

test('getUri percent-encodes the name', async () => {
  mockFiles.set('/documents/stored/Invoice #1.pdf', 'pdf');

  expect(await fileStore.getUri('Invoice #1.pdf')).toBe(
    'file:///documents/stored/Invoice%20%231.pdf',
  );
});

test('getUri returns null after deleteFile', async () => {
  await downloadPdf(200, 'pdf');

  await fileStore.deleteFile('invoice.pdf');

  expect(await fileStore.getUri('invoice.pdf')).toBeNull();
});

test('listFiles is empty before the directory exists', async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

test('listFiles returns the stored names', async () => {
  await downloadPdf(200, 'pdf');

  expect(await fileStore.listFiles()).toEqual(['invoice.pdf']);
});

test('downloadFile returns the status and lower-case header names', async () => {
  expect(await downloadPdf(200, 'pdf')).toEqual({
    status: 200,
    headers: { etag: 'v1' },
  });
});

test('a download replaces the stored file', async () => {
  await downloadPdf(200, 'unpaid');

  await downloadPdf(200, 'paid');

  expect(mockFiles.get(PDF_PATH)).toBe('paid');
});

test('a refused download keeps the stored file and leaves no other', async () => {
  await downloadPdf(200, 'pdf');

  await downloadPdf(401, 'error body');

  expect([...mockFiles.values()]).toEqual(['directory', 'pdf']);
});

test('a download with no response is cancelled', async () => {
  jest.useFakeTimers();
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  ReactNativeBlobUtil.config.mockReturnValue({
    fetch: () => Object.assign(task, { cancel }),
  });

  const download = fileStore.downloadFile('invoice.pdf', PDF_URL, {});
  jest.runAllTimers();

  await expect(download).rejects.toThrow('canceled');
});

test('uploadFile posts the fields before the file and returns the body', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  jest
    .spyOn(global, 'fetch')
    .mockResolvedValueOnce(new Response('{"id":"1"}', { status: 201 }));

  const response = await fileStore.uploadFile(
    'a.jpg',
    PDF_URL,
    {},
    { id: '1' },
  );

  expect(appendPart.mock.calls).toEqual([
    ['id', '1'],
    [
      'file',
      expect.objectContaining({ uri: 'file:///documents/stored/a.jpg' }),
    ],
  ]);
  expect(response).toEqual({ status: 201, body: '{"id":"1"}' });
});
