import { useNavigation } from '@react-navigation/native';
import { getWeekStartDate } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NativePicker, OverflowMenu } from '../../components';
import { useToday } from '../../hooks';

/** `departmentIds` are the departments on screen that the member may edit. */
export function RosterMenu({ period, departmentIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const scope = { departmentIds, ...period.range };

  function createRouteItem(key, icon, routeName, params) {
    return {
      label: t(`roster.menu.${key}`),
      icon,
      requiresNetwork: true,
      onPress: () => navigation.navigate(routeName, params),
    };
  }

  const editItems = [
    createRouteItem('autoFill', 'auto-fix', 'AutoFill', scope),
    createRouteItem('copyWeek', 'content-copy', 'CopyWeek', {
      departmentIds,
      weekStartDate: getWeekStartDate(period.selection.date),
    }),
    createRouteItem('applyTemplate', 'repeat', 'Templates'),
    createRouteItem('publish', 'send-outline', 'PublishShifts', scope),
  ];

  return (
    <>
      <OverflowMenu
        title={t('roster.title')}
        items={[
          {
            label: t('roster.menu.today'),
            icon: 'calendar-today',
            onPress: () => period.selectDate(today),
          },
          {
            label: t('roster.menu.pickDate'),
            icon: 'calendar-search',
            onPress: () => setIsPickingDate(true),
          },
          ...(departmentIds.length > 0 ? editItems : []),
          createRouteItem('export', 'export-variant', 'Export'),
        ]}
      />
      {isPickingDate && (
        <NativePicker
          mode="date"
          title={t('roster.menu.pickDate')}
          value={period.selection.date}
          onSelect={period.selectDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
