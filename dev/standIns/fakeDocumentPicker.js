/** Returns a `documentPicker` service that picks the file given to `setNextFile`, or else cancels. */
export function createFakeDocumentPicker() {
  let nextFile = null;
  return {
    setNextFile({ fileName, bytes }) {
      nextFile = { fileName, byteCount: bytes.length, readBytes: async () => bytes };
    },
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },
  };
}
