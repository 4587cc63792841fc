import { useNavigation } from '@react-navigation/native';
import {
  canEditDepartment,
  isUnderstaffed,
  recordAbsenceSchema,
  removeShiftMember,
  suggestAbsencePeriods,
} from '@rotaline/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  CardHeading,
  Chip,
  Screen,
  SubmitFooter,
  TextField,
  useDiscardGuard,
  useSchemaForm,
  WrapRow,
} from '../../../components';
import { useCallable, useNow, useServices, useSession } from '../../../hooks';
import { useLeaveShifts, usePartialAbsence } from '../../../hooks/requests';
import { showSnackbar } from '../../../stores/snackbarStore';
import { AbsenceKindField, LeavePeriodFields, LeaveTypeField } from '../forms/leaveFields';
import { useFormPeriod } from '../forms/useFormPeriod';
import { LeaveShifts } from '../LeaveShifts';
import { describePerson } from './describePerson';

export function AbsenceForm({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { member, timeZone, departmentsById } = useSession();
  const now = useNow();
  const [requestId] = useState(createId);
  const [{ wholeDayPeriod, partialShiftPeriod, defaultPeriod }] = useState(() =>
    suggestAbsencePeriods({ shift: person.shift, now, timeZone }),
  );
  const { control, handleSubmit, formState, reset } = useSchemaForm(recordAbsenceSchema, {
    requestId,
    memberId: person.id,
    type: 'absence',
    absenceKind: 'sickness',
    reason: '',
    ...defaultPeriod,
  });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const type = useWatch({ control, name: 'type' });
  const period = useFormPeriod(control);
  // A borrowed person is known only from their shift, and has no `departmentIds`.
  const departmentIds = person.departmentIds ?? [person.shift.departmentId];
  const shiftsQuery = useLeaveShifts(person.id, period, departmentIds);
  const { shift: runningShift, absentMemberIds } = usePartialAbsence(
    person.id,
    period,
    shiftsQuery.data?.partlyWorkedShifts,
  );
  const recordMutation = useCallable('recordAbsence');

  function applyValues(changedValues) {
    reset((values) => ({ ...values, ...changedValues }), { keepDefaultValues: true });
  }

  function changeType(nextType) {
    applyValues({ type: nextType, ...(nextType === 'holiday' && { isAllDay: true }) });
  }

  function doesShiftNeedCover(shift, memberIds) {
    return (
      shift.end > now &&
      canEditDepartment(member, shift.departmentId) &&
      isUnderstaffed(memberIds.reduce(removeShiftMember, shift))
    );
  }

  const partlyWorkedShift =
    runningShift && doesShiftNeedCover(runningShift, absentMemberIds) ? runningShift : undefined;
  const needsCover =
    Boolean(partlyWorkedShift) ||
    shiftsQuery.data?.displacedShifts.some((shift) => doesShiftNeedCover(shift, [person.id]));

  function closeForm({ openShiftIds }) {
    disableGuard();
    const [shiftId, ...nextShiftIds] = compact([partlyWorkedShift?.id, ...openShiftIds]);
    const params = { shiftId, nextShiftIds, absentMemberIds: partlyWorkedShift && absentMemberIds };
    const routes = navigation.getState().routes.filter(({ name }) => name !== 'RecordAbsence');
    if (shiftId) routes.push({ name: 'FindCover', params });
    else showSnackbar(t('recordAbsence.done', { name: person.name, context: type }));
    navigation.reset({ index: routes.length - 1, routes });
  }

  const footer = (
    <SubmitFooter
      mutation={recordMutation}
      label={t(needsCover ? 'recordAbsence.submitAndCover' : 'recordAbsence.submit', {
        context: type,
      })}
      onPress={handleSubmit((values) => recordMutation.mutate(values, { onSuccess: closeForm }))}
    />
  );

  return (
    <Screen title={t('recordAbsence.title', { context: type })} footer={footer}>
      <LeaveTypeField control={control} onChange={changeType} />
      <Card>
        <CardHeading
          left={<Avatar name={person.name} />}
          title={person.name}
          subtitle={describePerson(person, departmentsById)}
        />
        {type === 'absence' && <AbsenceKindField control={control} />}
        {type === 'absence' && partialShiftPeriod && (
          <WrapRow>
            <Chip
              label={t('recordAbsence.wholeShift')}
              isSelected={period?.isAllDay === true}
              onPress={() => applyValues(wholeDayPeriod)}
            />
            <Chip
              label={t('recordAbsence.wentHome')}
              isSelected={period?.isAllDay === false}
              onPress={() => applyValues(partialShiftPeriod)}
            />
          </WrapRow>
        )}
        <LeavePeriodFields control={control} />
        <TextField
          control={control}
          name="reason"
          label={t('requests.form.note')}
          multiline
          helperText={t('recordAbsence.privateNote', person)}
        />
      </Card>
      {period && <LeaveShifts query={shiftsQuery} />}
    </Screen>
  );
}
