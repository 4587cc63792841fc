import { useMutation } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** Returns a mutation that opens the share sheet for `{ fileName, mimeType, text }`. */
export function useShareFile() {
  const { files } = useServices();
  return useMutation({ mutationFn: (file) => files.shareFile(file) });
}
