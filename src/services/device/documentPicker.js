import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * @typedef {object} PickedFile
 * @property {string} fileName
 * @property {number} byteCount
 * @property {() => Promise<Uint8Array>} readBytes
 */

/** Returns the service that opens the system's file picker. */
export function createDocumentPicker() {
  return {
    /**
     * Offers every file, because mail apps and cloud drives report a CSV file under many MIME types.
     * @returns {Promise<?PickedFile>} Null when the user cancels.
     */
    async pickFile() {
      const { canceled, assets } = await getDocumentAsync();
      if (canceled) return null;
      const [{ name, uri }] = assets;
      const file = new File(uri);
      return { fileName: name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
