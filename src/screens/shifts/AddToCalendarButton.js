import { useTranslation } from 'react-i18next';

import { CalendarSyncButton } from '../../components/calendar/CalendarSyncButton';
import { useNow, useSession } from '../../hooks';

/** Renders only for the member's own shift that has not ended. For a cancelled one it removes the event. */
export function AddToCalendarButton({ shift }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const now = useNow();
  if (shift.status === 'draft' || shift.end <= now || !shift.memberIds.includes(member.id))
    return null;

  const isRemoval = shift.status === 'cancelled';
  return (
    <CalendarSyncButton
      variant="outlined"
      label={t(isRemoval ? 'calendar.remove' : 'calendar.add')}
      shiftId={shift.id}
      isRemoval={isRemoval}
    />
  );
}
