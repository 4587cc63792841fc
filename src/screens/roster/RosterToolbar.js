import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  PeriodPager,
  ReadOnlyNote,
  SegmentedControl,
  SiteDepartmentFilter,
  useIsNarrow,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks';
import { formatDateRange, formatMonth } from '../../utils';
import { WeekStrip } from './week/WeekStrip';

const VIEW_ICONS = { week: 'view-week-outline', month: 'calendar-month-outline' };

/** On a narrow screen it is a single toggle, which leaves room for the filters. */
function ViewSwitch({ view, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const options = ['week', 'month'].map((value) => ({ value, label: t(`roster.views.${value}`) }));
  if (!isNarrow) {
    return <SegmentedControl isCompact options={options} value={view} onChange={onChange} />;
  }

  const { value, label } = options.find((option) => option.value !== view);
  return (
    <Chip icon={VIEW_ICONS[value]} accessibilityLabel={label} onPress={() => onChange(value)} />
  );
}

export function RosterToolbar({ period, filter, days, departments, isReadOnly, onChangeFilter }) {
  const { t } = useTranslation();
  const { isSupervisor } = useSession();
  const { view, range } = period;
  const readOnlyMessage = isSupervisor
    ? t('roster.readOnly.supervisor', {
        departmentNames: departments.map(({ name }) => name),
        maxCount: 2,
      })
    : t('roster.readOnly.worker');

  return (
    <View style={view === 'week' && !isReadOnly && styles.aboveGrid}>
      <View style={styles.filterLine}>
        <View style={styles.filters}>
          <SiteDepartmentFilter {...filter} onChange={onChangeFilter} />
        </View>
        <ViewSwitch view={view} onChange={period.setView} />
      </View>
      <PeriodPager
        title={
          view === 'week'
            ? formatDateRange(range.fromDate, range.toDate)
            : formatMonth(range.fromDate)
        }
        previousLabel={t(`roster.previous.${view}`)}
        nextLabel={t(`roster.next.${view}`)}
        onPrevious={() => period.stepPeriod(-1)}
        onNext={() => period.stepPeriod(1)}
        style={styles.pager}
      />
      {view === 'week' && <WeekStrip days={days} onSelectDate={period.selectDate} />}
      {isReadOnly && departments.length > 0 && (
        <ReadOnlyNote message={readOnlyMessage} style={styles.note} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aboveGrid: { marginBottom: -spacing.xs },
  filterLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  filters: { flex: 1, flexDirection: 'row', gap: 6 },
  pager: { marginHorizontal: -spacing.md, marginBottom: -spacing.xs },
  note: { marginTop: spacing.sm },
});
