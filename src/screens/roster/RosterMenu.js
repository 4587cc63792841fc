import { useNavigation } from '@react-navigation/native';
import { getWeekStartDate } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NativePicker, OverflowMenu, useIsNarrow } from '../../components';
import { useSession, useToday } from '../../hooks';

function getExportScope({ siteId, departmentId }) {
  if (departmentId) return { scope: 'department', departmentId };
  return siteId ? { scope: 'site', siteId } : {};
}

/** `departmentIds` are the departments on screen that the member may edit. */
export function RosterMenu({ period, filter, departmentIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSupervisor } = useSession();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const selection = { departmentIds, ...period.range };
  const exportParams = isSupervisor ? { ...getExportScope(filter), ...period.range } : undefined;

  function createRouteItem(key, icon, routeName, params) {
    return {
      label: t(`roster.menu.${key}`),
      icon,
      requiresNetwork: true,
      onPress: () => navigation.navigate(routeName, params),
    };
  }

  // On a narrow screen the toolbar's switch has no text.
  const otherView = period.view === 'week' ? 'month' : 'week';
  const viewItem = {
    label: t(`roster.menu.show.${otherView}`),
    icon: 'calendar-expand-horizontal',
    onPress: () => period.setView(otherView),
  };

  const editItems = [
    createRouteItem('autoFill', 'auto-fix', 'AutoFill', selection),
    createRouteItem('copyWeek', 'content-copy', 'CopyWeek', {
      departmentIds,
      weekStartDate: getWeekStartDate(period.selection.date),
    }),
    createRouteItem('applyTemplate', 'repeat', 'Templates'),
    createRouteItem('publish', 'send-outline', 'PublishShifts', selection),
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
          ...(isNarrow ? [viewItem] : []),
          ...(departmentIds.length > 0 ? editItems : []),
          createRouteItem('export', 'export-variant', 'Export', exportParams),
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
