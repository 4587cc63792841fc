import { DomainError } from '@rotaline/domain';
import { useMutation } from '@tanstack/react-query';

import { useServices } from './useServices';

/** Returns a mutation that opens the share sheet for `{ fileName, mimeType, text }`. */
export function useShareFile() {
  const { files } = useServices();
  return useMutation({
    async mutationFn(file) {
      try {
        await files.shareFile(file);
      } catch (error) {
        throw new DomainError('shareFailed', `Sharing ${file.fileName} failed: ${error.message}`);
      }
    },
  });
}
