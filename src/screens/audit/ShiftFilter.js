import { addDays } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Chip,
  DateInput,
  EmptyState,
  IconButton,
  OptionRow,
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

  return (
    <BottomSheet
      title={t('audit.shift')}
      isScrollable={false}
      headerRight={
        shiftId && <TextLink label={t('audit.allShifts')} onPress={() => onSelect(null)} />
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
              onPress={() => onSelect(item.id)}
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
  const [isOpen, setIsOpen] = useState(false);
  const shift = useShift(shiftId).data;
  const shiftLabel = shift ? `${shift.name}, ${formatDayMonth(shift.startDate)}` : undefined;

  function selectShift(selectedShiftId) {
    setIsOpen(false);
    onChange(selectedShiftId);
  }

  return (
    <>
      <Chip
        label={shiftLabel ?? t('audit.shift')}
        accessibilityLabel={t('audit.shift')}
        aria-valuetext={shiftLabel}
        trailingIcon="menu-down"
        isSelected={shiftId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShiftSheet
          shiftId={shiftId}
          initialDate={shift?.startDate ?? today}
          onSelect={selectShift}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  dateInput: { flex: 1 },
  list: { paddingBottom: spacing.md },
});
