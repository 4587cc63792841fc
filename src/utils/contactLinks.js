import { t } from 'i18next';
import { Linking } from 'react-native';

import { showSnackbar } from '../stores/snackbarStore';

// `openURL` rejects when no installed app handles the scheme, as on a tablet without telephony.
function openContactUrl(url, failureMessage) {
  return Linking.openURL(url).catch(() => showSnackbar(failureMessage));
}

/** Opens the dialler. "+44 (0)113 496 0000 ext. 12" dials +441134960000, pauses, then dials 12. */
export function dialPhoneNumber(phone) {
  const digits = phone
    .replace(/^(\+\d+ ?)\(0\)/, '$1')
    .replace(/e?xt?/i, ',')
    .replace(/[^\d+,]/g, '');
  return openContactUrl(`tel:${digits}`, t('staff.profile.cannotCall', { phone }));
}

export function composeEmail(email) {
  return openContactUrl(`mailto:${email}`, t('staff.profile.cannotEmail', { email }));
}
