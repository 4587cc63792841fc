import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow, PickerSheet } from '../../components';
import { useCallable, useSession } from '../../hooks';
import { showErrorSnackbar, showSnackbar } from '../../stores/snackbarStore';

const LEAD_MINUTES_OPTIONS = [15, 30, 60, 90, 120, 240, 720, 1440];

export function ReminderLeadRow() {
  const { t } = useTranslation();
  const { member } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const update = useCallable('updateReminderLead', {
    onSuccess: () => showSnackbar(t('notifications.lead.saved')),
    onError: showErrorSnackbar,
  });

  function formatLead(minutes) {
    return minutes % 60 === 0
      ? t('notifications.lead.hours', { count: minutes / 60 })
      : t('notifications.lead.minutes', { minutes });
  }

  return (
    <>
      <ListRow
        icon="alarm"
        tone="info"
        title={t('notifications.lead.title')}
        subtitle={formatLead(member.reminderLeadMinutes)}
        right={update.isPending ? <ActivityIndicator size={20} /> : undefined}
        disabled={update.isPending}
        requiresNetwork
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('notifications.lead.title')}
          options={LEAD_MINUTES_OPTIONS.map((value) => ({ value, label: formatLead(value) }))}
          value={member.reminderLeadMinutes}
          onSelect={(reminderLeadMinutes) => update.mutate({ reminderLeadMinutes })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
