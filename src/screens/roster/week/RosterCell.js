import { findClosure } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { Pill } from '../../../components';
import { radii, sizes } from '../../../constants/theme';
import { useSession } from '../../../hooks';
import { LeaveNote } from '../LeaveNote';
import { CARD_GAP } from './gridLayout';
import { ShiftCard } from './ShiftCard';

function AddShiftButton({ label, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.addButton, { borderColor: colors.outlineVariant }]}
    >
      <Icon source="plus" size={20} color={colors.onSurfaceVariant} />
    </TouchableRipple>
  );
}

/** One department on one day. The cards come first, because `findShiftAt` stacks them from the top. */
export function RosterCell({ day, department, isEditable, actions, style }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const shifts = day.shiftsByDepartmentId[department.id] ?? [];
  const closure = findClosure(day.closures, department.id, day.date);

  return (
    <View style={[styles.cell, style]}>
      {shifts.map((shift) => (
        <ShiftCard
          key={shift.id}
          shift={shift}
          departmentName={department.name}
          isEditable={isEditable}
          isClosed={Boolean(closure)}
          ownMemberId={member.id}
          actions={actions}
        />
      ))}
      {closure && (
        <Pill tone="info" icon="store-off-outline" label={closure.name} style={styles.closure} />
      )}
      {isEditable && !closure && shifts.length === 0 && (
        <AddShiftButton
          label={t('roster.addShiftOn', { departmentName: department.name, date: day.date })}
          onPress={() => actions.createShift({ departmentId: department.id, startDate: day.date })}
        />
      )}
      <LeaveNote
        leave={day.leave.filter((request) => request.departmentIds.includes(department.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: CARD_GAP, paddingVertical: CARD_GAP, paddingRight: CARD_GAP },
  closure: { minHeight: sizes.touchTarget, borderRadius: radii.control },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
