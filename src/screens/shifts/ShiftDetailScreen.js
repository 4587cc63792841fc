import { canEditDepartment, getDistinctNames, removeShiftMember } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Card, GroupedList, Screen, SectionHeader, Text } from '../../components';
import { ShiftStaffingPill, useAssignmentMoves } from '../../components/shifts';
import { useSession, useShift } from '../../hooks';
import { useAbsentMemberIds } from '../../hooks/requests';
import { useOverrideReasons } from '../../hooks/shifts/useOverrideReasons';
import { sortByName } from '../../utils';
import { EditorActions } from './EditorActions';
import { ShiftFallbackScreen } from './ShiftFallbackScreen';
import { ShiftMemberRow } from './ShiftMemberRow';
import { ShiftMenu } from './ShiftMenu';
import { ShiftSummary } from './ShiftSummary';
import { StaffingActions } from './StaffingActions';
import { ViewerActions } from './ViewerActions';

const MAX_ROW_COUNT_ABOVE_ACTIONS = 4;

function ShiftDetail({ storedShift, isRefreshing }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { shifts, moveMember, overrideSheet } = useAssignmentMoves([storedShift]);
  const [shift] = shifts;
  const overrideReasons = useOverrideReasons(shift);
  const absentMemberIds = useAbsentMemberIds(shift);
  const effectiveShift = absentMemberIds.reduce(removeShiftMember, shift);
  const isOwnDepartment = canEditDepartment(member, shift.departmentId);
  const isEditable = isOwnDepartment && shift.status !== 'cancelled';
  const people = sortByName(shift.memberIds.map((id) => ({ id, name: shift.memberNames[id] })));
  const displayNames = getDistinctNames(people);

  const isLongList = people.length > MAX_ROW_COUNT_ABOVE_ACTIONS;
  const actions = (
    <>
      {isEditable && (
        <StaffingActions
          shift={shift}
          absentMemberIds={absentMemberIds}
          onAssign={(person) => moveMember({ member: person, toShift: shift })}
        />
      )}
      <ViewerActions shift={shift} />
    </>
  );

  function renderPerson({ item: person }) {
    return (
      <ShiftMemberRow
        person={person}
        displayName={displayNames[person.id]}
        hasOverlap={shift.overlappingMemberIds.includes(person.id)}
        isAbsent={absentMemberIds.includes(person.id)}
        overrideReason={overrideReasons[person.id]}
        onUnassign={isEditable ? () => moveMember({ member: person, fromShift: shift }) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('shifts.detail.title')}
      isScrollable={false}
      isRefreshing={isRefreshing}
      headerRight={isOwnDepartment && <ShiftMenu shift={shift} />}
      footer={isEditable && <EditorActions shift={shift} />}
    >
      <GroupedList
        data={people}
        renderItem={renderPerson}
        ListHeaderComponent={
          <>
            <ShiftSummary shift={shift} />
            {isLongList && actions}
            <SectionHeader
              title={t('shifts.detail.people')}
              right={shift.status !== 'cancelled' && <ShiftStaffingPill shift={effectiveShift} />}
            />
          </>
        }
        ListEmptyComponent={
          <Card>
            <Text isMuted isCentred>
              {t('shifts.nobody')}
            </Text>
          </Card>
        }
        ListFooterComponent={isLongList ? undefined : actions}
      />
      {overrideSheet}
    </Screen>
  );
}

export function ShiftDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useShift(route.params.shiftId);
  if (!query.data) return <ShiftFallbackScreen title={t('shifts.detail.title')} query={query} />;
  return <ShiftDetail storedShift={query.data} isRefreshing={query.isRefreshing} />;
}
