import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Returns the service that hands a text file to the system share sheet. */
export function createFiles() {
  return {
    /** Writes `text` as UTF-8 to the cache directory. iOS infers the type from `fileName`. */
    async shareFile({ fileName, mimeType, text }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
  };
}
