import { getDocumentAsync } from 'expo-document-picker';

/** Returns a `documentPicker` service for a browser, where expo-file-system cannot read files. */
export function createBrowserDocumentPicker() {
  return {
    async pickFile() {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const [{ file }] = assets;
      return {
        fileName: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
  };
}
