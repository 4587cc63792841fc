import { t } from 'i18next';

import { getValidationMessage } from './validation';

const ERROR_CODE_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'unreachable',
  'permission-denied': 'roleForbidden',
  'resource-exhausted': 'busy',
  unavailable: 'unreachable',
};

/** Returns the user's text for an error from a callable, Firestore or a device service. */
export function getErrorMessage({ code, details }) {
  if (code === 'invalidInput' && details?.issues) return getValidationMessage(details.issues[0]);
  const errorCode = ERROR_CODE_BY_FIREBASE_CODE[code] ?? code;
  // `context` selects a variant such as `errors.limitExceeded_memberCount`.
  return t([`errors.${errorCode}`, 'errors.unexpected'], {
    context: details?.limitName,
    ...details,
  });
}
