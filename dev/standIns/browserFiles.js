/** Returns a `files` service that downloads the file, since a browser has no share sheet. */
export function createBrowserFiles() {
  return {
    async shareFile({ fileName, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
