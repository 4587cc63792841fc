import { decodeStaffFile, DomainError, LIMITS } from '@rotaline/domain';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** Returns a mutation that resolves to the chosen file's `{ fileName, text }`, or null if cancelled. */
export function useStaffFilePicker() {
  const { documentPicker } = useServices();

  async function readStaffFile() {
    const file = await documentPicker.pickFile();
    if (!file) return null;
    const { fileName, byteCount } = file;
    if (byteCount > LIMITS.importByteCount) {
      throw new DomainError(
        'fileTooLarge',
        `byteCount must be at most ${LIMITS.importByteCount}, received ${byteCount}`,
        { fileName },
      );
    }
    return { fileName, text: decodeStaffFile(await file.readBytes()) };
  }

  return useMutation({ mutationFn: readStaffFile });
}
