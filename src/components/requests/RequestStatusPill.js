import { isAwaitingColleague } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { Pill } from '../display/Pill';

export const STATUS_APPEARANCES = {
  pending: { icon: 'clock-outline', tone: 'neutral' },
  approved: { icon: 'check', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

export function RequestStatusPill({ request }) {
  const { t } = useTranslation();
  const { member } = useSession();
  if (isAwaitingColleague(request) && request.coverMemberId === member.id) {
    return <Pill icon="reply" tone="warning" label={t('requests.replyNeeded')} />;
  }
  return (
    <Pill {...STATUS_APPEARANCES[request.status]} label={t(`values.status.${request.status}`)} />
  );
}
