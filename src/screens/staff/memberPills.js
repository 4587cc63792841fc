import { getInviteStatus } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';

const ROLE_TONES = { worker: 'neutral', supervisor: 'early', manager: 'late' };
const STATUS_TONES = { invited: 'info', expired: 'warning' };

export function RolePill({ appRole }) {
  const { t } = useTranslation();
  return <Pill label={t(`values.appRole.${appRole}`)} tone={ROLE_TONES[appRole]} />;
}

export function InviteStatusPill({ member, now }) {
  const { t } = useTranslation();
  const inviteStatus = getInviteStatus(member, now);
  return (
    <Pill label={t(`staff.inviteStatuses.${inviteStatus}`)} tone={STATUS_TONES[inviteStatus]} />
  );
}
