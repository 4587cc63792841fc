import { GrpcStatus } from 'firebase-admin/firestore';

import { serverDependencies } from '../support/emulators.js';

/** Runs a transaction whose first attempt fails with INVALID_ARGUMENT and `details`. */
function runFailingTransaction(details) {
  const error = Object.assign(new Error(details), { code: GrpcStatus.INVALID_ARGUMENT, details });
  const operation = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
  return serverDependencies.firestore.runTransaction(operation);
}

describe('a transaction on the emulator', () => {
  it('is retried after the emulator closed it', async () => {
    const result = await runFailingTransaction('Transaction is invalid or closed.');

    expect(result).toBe('committed');
  });

  it('is not retried after another INVALID_ARGUMENT error', async () => {
    const promise = runFailingTransaction('Document is too large.');

    await expect(promise).rejects.toThrow('Document is too large.');
  });
});
