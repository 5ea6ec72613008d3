import Share from 'react-native-share';
import { fileStore } from './fileStore';

const openShareSheet = async (title, content) => {
  await Share.open({ ...content, title, subject: title, failOnCancel: false });
};

/** Both functions also resolve when the user closes the sheet without sharing. */
export const fileSharer = {
  /** Shares a file of fileStore. The recipient sees `name` as its file name. */
  async shareFile({ name, mimeType, title }) {
    const url = await fileStore.getUri(name);
    if (url === null) {
      throw new Error(`fileStore has no file named "${name}".`);
    }
    await openShareSheet(title, { url, type: mimeType });
  },

  shareText: ({ message, title }) => openShareSheet(title, { message }),
};
