import { useNavigation } from '@react-navigation/native';
import { isUnderstaffed } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconTile, PickerSheet } from '../../../components';
import { useNow, useSession } from '../../../hooks';
import { useMemberSchedule } from '../../../hooks/roster/useMemberSchedule';
import { joinDetails } from '../../../utils';
import { describeMoveVerdict } from '../describeMoveVerdict';

function TargetShiftSheet({ item, date, shifts, onMove, onDismiss }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const now = useNow();
  const scheduleQuery = useMemberSchedule(item.member.id, date);
  const candidates = shifts
    .filter((shift) => !shift.memberIds.includes(item.member.id))
    .map((shift) => ({ shift, verdict: describeMoveVerdict(scheduleQuery, shift, item) }));
  const rankedCandidates = sortBy(candidates, [
    ({ shift }) => shift.end <= now,
    ({ verdict }) => verdict.tone !== 'success',
    ({ shift }) => !isUnderstaffed(shift),
  ]);

  const options = rankedCandidates.map(({ shift, verdict }) => {
    const { tone, icon = 'timer-sand', label } = verdict;
    return {
      value: shift.id,
      label: t('shifts.nameAndDate', shift),
      description: joinDetails(
        departmentsById[shift.departmentId].name,
        `${shift.memberIds.length}/${shift.requiredCount}`,
        label,
      ),
      left: <IconTile icon={icon} tone={tone} />,
    };
  });

  return (
    <PickerSheet
      title={t('roster.person.chooseShift', { name: item.member.name })}
      options={options}
      emptyMessage={t('roster.person.noShifts')}
      onSelect={(shiftId) => onMove({ ...item, toShift: shifts.find(({ id }) => id === shiftId) })}
      onDismiss={onDismiss}
    />
  );
}

/** What a drag does, by taps. `item` is the tapped `{ member, fromShift }`; the staff list has no `fromShift`. */
export function PersonSheets({ item, date, shifts, onMove, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [movingItem, setMovingItem] = useState(null);
  const targetProps = { date, shifts, onMove };

  if (movingItem)
    return (
      <TargetShiftSheet item={movingItem} onDismiss={() => setMovingItem(null)} {...targetProps} />
    );
  if (!item) return null;
  if (!item.fromShift)
    return <TargetShiftSheet item={item} onDismiss={onDismiss} {...targetProps} />;

  return (
    <ActionSheet
      title={item.member.name}
      subtitle={t('shifts.nameAndDate', item.fromShift)}
      items={[
        {
          label: t('roster.person.move'),
          icon: 'swap-horizontal',
          requiresNetwork: true,
          onPress: () => setMovingItem(item),
        },
        {
          label: t('roster.person.profile'),
          icon: 'account-outline',
          onPress: () => navigation.navigate('StaffProfile', { memberId: item.member.id }),
        },
        {
          label: t('roster.person.unassign'),
          icon: 'account-minus-outline',
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => onMove(item),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
