/** `sharedFiles` and `sharedTexts` record the argument of each call. */
export const buildFileSharer = () => {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
};
