import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { joinDetails } from '../../utils';

export function RequestReason({ request: { absenceKind, reason }, numberOfLines }) {
  const { t } = useTranslation();
  const text = joinDetails(
    absenceKind === 'sickness' && t('requests.absenceKinds.sickness'),
    reason && t('requests.quote', { text: reason }),
  );
  return text ? (
    <Text isMuted numberOfLines={numberOfLines}>
      {text}
    </Text>
  ) : null;
}
