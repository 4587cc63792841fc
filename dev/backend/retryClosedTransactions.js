import { GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_DETAILS = 'Transaction is invalid or closed.';

/**
 * Makes `firestore` retry a transaction that the emulator closed after a read timed out on a lock.
 * The SDK recognises only production's text for that error, so it is given the code ABORTED.
 * @param {import('firebase-admin/firestore').Firestore} firestore Is modified and returned.
 */
export function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (operation, options) =>
    runTransaction(async (transaction) => {
      try {
        return await operation(transaction);
      } catch (error) {
        if (error.details === CLOSED_TRANSACTION_DETAILS) error.code = GrpcStatus.ABORTED;
        throw error;
      }
    }, options);
  return firestore;
}
