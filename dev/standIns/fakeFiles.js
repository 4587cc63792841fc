/** Returns a `files` service that records each shared file in `sharedFiles`. */
export function createFakeFiles() {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile({ fileName, mimeType, text }) {
      sharedFiles.push({ fileName, mimeType, text });
    },
  };
}
