import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  PeriodPager,
  ReadOnlyNote,
  SegmentedControl,
  SiteDepartmentFilter,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks';
import { formatDateRange, formatMonth } from '../../utils';
import { WeekStrip } from './week/WeekStrip';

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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.filterScrollView}
          contentContainerStyle={styles.filters}
        >
          <SiteDepartmentFilter {...filter} onChange={onChangeFilter} />
        </ScrollView>
        <SegmentedControl
          isCompact
          options={['week', 'month'].map((value) => ({ value, label: t(`roster.views.${value}`) }))}
          value={view}
          onChange={period.setView}
        />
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
  // A scroll view clips hit slop, so it extends over that of its chips.
  filterScrollView: { marginVertical: -spacing.xs },
  filters: { alignItems: 'center', gap: 6, paddingVertical: spacing.xs },
  pager: { marginHorizontal: -spacing.md, marginBottom: -spacing.xs },
  note: { marginTop: spacing.sm },
});
