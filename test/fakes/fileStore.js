/**
 * `files` maps each name to the URI or URL that it came from. download and
 * upload stand in for the server; `downloads` and `uploads` record their requests.
 */
export const buildFileStore = ({
  download = async () => ({ status: 200, headers: {} }),
  upload = async () => ({ status: 201, body: '{}' }),
} = {}) => {
  const files = new Map();
  const downloads = [];
  const uploads = [];
  return {
    files,
    downloads,
    uploads,
    async saveFile(name, uri) {
      files.set(name, uri);
    },
    getUri: async name => (files.has(name) ? `file:///stored/${name}` : null),
    async downloadFile(name, url, headers) {
      const request = { name, url, headers };
      downloads.push(request);
      const response = await download(request);
      if (response.status === 200) {
        files.set(name, url);
      }
      return response;
    },
    async uploadFile(name, url, headers, fields) {
      if (!files.has(name)) {
        throw new Error(`fileStore has no file named "${name}".`);
      }
      const request = { name, url, headers, fields };
      uploads.push(request);
      return upload(request);
    },
    async deleteFile(name) {
      files.delete(name);
    },
    listFiles: async () => [...files.keys()],
  };
};
