import { DomainError } from '@rotaline/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

// The app reads `internal` and `unavailable` as an unreachable backend, so no refusal uses them.
const STATUS_BY_CODE = {
  unauthenticated: 'unauthenticated',
  memberInactive: 'permission-denied',
  staleClaims: 'permission-denied',
  roleForbidden: 'permission-denied',
  departmentForbidden: 'permission-denied',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  staleShift: 'aborted',
};

/** Returns the error to send to the client. An unexpected one is logged and its text withheld. */
export function toHttpsError(error, callableName) {
  if (error instanceof DomainError) {
    const status = STATUS_BY_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { ...error.details, code: error.code });
  }
  if (error.code === GrpcStatus.ABORTED) {
    return new HttpsError('aborted', `${callableName} exhausted its transaction retries`, {
      code: 'busy',
    });
  }
  logger.error(`${callableName} failed`, error);
  if (error.code === GrpcStatus.UNAVAILABLE || error.code === GrpcStatus.RESOURCE_EXHAUSTED) {
    return new HttpsError('unavailable', `${callableName} could not reach Firestore`);
  }
  return new HttpsError('unknown', `${callableName} failed`, { code: 'unexpected' });
}
