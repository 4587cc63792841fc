import { addDays } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  DateInput,
  EmptyState,
  IconButton,
  OptionRow,
  PickerChip,
  QueryState,
  ShiftIcon,
  TextLink,
  VirtualList,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useSession, useShift, useToday } from '../../hooks';
import { useAuditableShifts } from '../../hooks/audit/useAuditableShifts';
import { formatDayMonth, formatTimeRange, joinDetails } from '../../utils';

function ShiftOption({ shift, ...rowProps }) {
  const { t } = useTranslation();
  const { departmentsById, sitesById } = useSession();
  const department = departmentsById[shift.departmentId];
  return (
    <OptionRow
      left={<ShiftIcon shift={shift} />}
      label={joinDetails(shift.name, department.name)}
      description={joinDetails(
        formatTimeRange(shift),
        sitesById[department.siteId].name,
        shift.status !== 'published' && t(`values.status.${shift.status}`),
      )}
      {...rowProps}
    />
  );
}

function ShiftSheet({ shiftId, initialDate, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  const shiftsQuery = useAuditableShifts(date);

  function selectShift(selectedShiftId) {
    onDismiss();
    onSelect(selectedShiftId);
  }

  return (
    <BottomSheet
      title={t('audit.shift')}
      isScrollable={false}
      headerRight={
        shiftId && <TextLink label={t('audit.allShifts')} onPress={() => selectShift(null)} />
      }
      onDismiss={onDismiss}
    >
      <View style={styles.dateRow}>
        <IconButton
          icon="chevron-left"
          label={t('audit.previousDay')}
          onPress={() => setDate(addDays(date, -1))}
        />
        <View style={styles.dateInput}>
          <DateInput label={t('audit.day')} value={date} onChange={setDate} />
        </View>
        <IconButton
          icon="chevron-right"
          label={t('audit.nextDay')}
          onPress={() => setDate(addDays(date, 1))}
        />
      </View>
      <QueryState
        query={shiftsQuery}
        empty={
          <EmptyState
            isPlain
            icon="calendar-blank"
            title={t('audit.noShiftsTitle')}
            message={t('audit.noShiftsMessage')}
          />
        }
      >
        <VirtualList
          data={shiftsQuery.data}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <ShiftOption
              shift={item}
              isChecked={item.id === shiftId}
              onPress={() => selectShift(item.id)}
            />
          )}
        />
      </QueryState>
    </BottomSheet>
  );
}

export function ShiftFilter({ shiftId, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const shift = useShift(shiftId).data;
  const shiftLabel = shift ? `${shift.name}, ${formatDayMonth(shift.startDate)}` : undefined;

  return (
    <PickerChip
      label={t('audit.shift')}
      text={shiftLabel}
      isSelected={shiftId !== null}
      renderSheet={(closeSheet) => (
        <ShiftSheet
          shiftId={shiftId}
          initialDate={shift?.startDate ?? today}
          onSelect={onChange}
          onDismiss={closeSheet}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  dateInput: { flex: 1 },
  list: { paddingBottom: spacing.md },
});
