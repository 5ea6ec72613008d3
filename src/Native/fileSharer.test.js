import Share from 'react-native-share';
import { fileSharer } from './fileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./fileStore', () => ({
  fileStore: {
    getUri: async name =>
      name === 'INV-0001.pdf' ? 'file:///stored/INV-0001.pdf' : null,
  },
}));

const FILE = {
  name: 'INV-0001.pdf',
  mimeType: 'application/pdf',
  title: 'Invoice',
};

test('shareFile attaches the stored file', async () => {
  await fileSharer.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///stored/INV-0001.pdf',
    type: 'application/pdf',
    title: 'Invoice',
    subject: 'Invoice',
    failOnCancel: false,
  });
});

test('shareFile rejects a name that is not stored', async () => {
  await expect(
    fileSharer.shareFile({ ...FILE, name: 'missing.pdf' }),
  ).rejects.toThrow('no file named "missing.pdf"');
});

test('shareText does not treat closing the sheet as a failure', async () => {
  await fileSharer.shareText({ message: 'Paid', title: 'Receipt' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: 'Paid', failOnCancel: false }),
  );
});
