import { t } from 'i18next';

import { useCalendarAccess, useCalendarSync } from '../../hooks/reports/useCalendarSync';
import { showSnackbar } from '../../stores/snackbarStore';
import { formatList } from '../../utils';
import { Button } from '../controls/Button';
import { CalendarSheet } from './CalendarSheet';

function showSyncResult(counts) {
  const changes = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([countName, count]) => t(`calendar.${countName}`, { count }));
  showSnackbar(
    changes.length > 0
      ? t('calendar.synced', { changes: formatList(changes) })
      : t('calendar.upToDate'),
  );
}

function showSyncError(error) {
  showSnackbar(t([`errors.${error.code}`, 'calendar.failed'], error.details));
}

/** Syncs the shift `shiftId`, or all the member's shifts. A removal needs no choice of calendar. */
export function CalendarSyncButton({ shiftId, isRemoval = false, ...buttonProps }) {
  const sync = useCalendarSync({ onSuccess: showSyncResult, onError: showSyncError });
  const access = useCalendarAccess({
    onSuccess({ isGranted }) {
      if (isGranted && isRemoval) sync.mutate({ shiftId, calendarId: null });
    },
    onError: showSyncError,
  });
  const isSheetOpen = access.isSuccess && !(isRemoval && access.data.isGranted);

  return (
    <>
      <Button
        requiresNetwork
        icon={isRemoval ? 'calendar-remove' : 'calendar-plus'}
        isBusy={access.isPending || sync.isPending}
        onPress={access.mutate}
        {...buttonProps}
      />
      {isSheetOpen && (
        <CalendarSheet
          access={access.data}
          onSelect={(calendarId) => sync.mutate({ shiftId, calendarId })}
          onDismiss={access.reset}
        />
      )}
    </>
  );
}
