import { fileStore } from './fileStore';
import { openSheet } from './openSheet';

const openShareSheet = async (title, content) => {
  await openSheet({
    title: 'Share',
    content: (
      <>
        <h3>{title}</h3>
        {content}
      </>
    ),
    buttons: ['Close'],
  });
};

export const fileSharer = {
  async shareFile({ name, title }) {
    const uri = await fileStore.getUri(name);
    if (uri === null) {
      throw new Error(`fileStore has no file named "${name}".`);
    }
    await openShareSheet(
      title,
      <a href={uri} download={name}>
        {name}
      </a>,
    );
  },

  shareText: ({ message, title }) => openShareSheet(title, <p>{message}</p>),
};
