import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { BottomSheet } from '../overlays/BottomSheet';
import { PickerSheet } from '../overlays/PickerSheet';
import { EmptyState } from '../states/EmptyState';

/** Lists the phone's calendars, or explains why there is none to choose from. */
export function CalendarSheet({ access: { isGranted, calendars }, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { calendar } = useServices();

  function openSettings() {
    onDismiss();
    calendar.openSettings();
  }

  if (calendars.length === 0) {
    const reasonKey = isGranted ? 'calendar.noCalendar' : 'calendar.denied';
    return (
      <BottomSheet onDismiss={onDismiss}>
        <EmptyState
          isPlain
          icon={isGranted ? 'calendar-remove' : 'calendar-lock'}
          tone="warning"
          title={t(`${reasonKey}.title`)}
          message={t(`${reasonKey}.message`)}
        >
          {!isGranted && <Button label={t('calendar.openSettings')} onPress={openSettings} />}
          <Button variant="outlined" label={t('calendar.dismiss')} onPress={onDismiss} />
        </EmptyState>
      </BottomSheet>
    );
  }
  return (
    <PickerSheet
      title={t('calendar.choose')}
      subtitle={t('calendar.chooseHint')}
      options={calendars.map(({ id, title, accountName }) => ({
        value: id,
        label: title,
        description: accountName,
        left: <IconTile icon="calendar" />,
      }))}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
