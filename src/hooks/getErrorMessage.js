import { t } from 'i18next';

/** Returns the user's text for an error from a callable, Firestore or a device service. */
export function getErrorMessage(error) {
  return t([`errors.${error.code}`, 'errors.unexpected'], error.details);
}
