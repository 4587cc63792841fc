import { useNavigation } from '@react-navigation/native';
import { recordAbsenceSchema, suggestAbsencePeriods } from '@rotaline/domain';
import { useState } from 'react';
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
import { useLeaveShifts } from '../../../hooks/requests';
import { showSnackbar } from '../../../stores/snackbarStore';
import { AbsenceKindField, LeavePeriodFields } from '../forms/leaveFields';
import { useFormPeriod } from '../forms/useFormPeriod';
import { LeaveShifts } from '../LeaveShifts';
import { describePerson } from './describePerson';

export function AbsenceForm({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { timeZone, departmentsById } = useSession();
  const now = useNow();
  const [requestId] = useState(createId);
  const [{ wholeDayPeriod, partialShiftPeriod, defaultPeriod }] = useState(() =>
    suggestAbsencePeriods({ shift: person.shift, now, timeZone }),
  );
  const { control, handleSubmit, formState, reset } = useSchemaForm(recordAbsenceSchema, {
    requestId,
    memberId: person.id,
    absenceKind: 'sickness',
    reason: '',
    ...defaultPeriod,
  });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const period = useFormPeriod(control);
  const shiftsQuery = useLeaveShifts(person.id, period);
  const recordMutation = useCallable('recordAbsence');

  function applyPeriod(periodValues) {
    reset((values) => ({ ...values, ...periodValues }), { keepDefaultValues: true });
  }

  function closeForm({ openShiftIds: [shiftId, ...nextShiftIds] }) {
    disableGuard();
    const routes = navigation.getState().routes.filter(({ name }) => name !== 'RecordAbsence');
    if (shiftId) routes.push({ name: 'FindCover', params: { shiftId, nextShiftIds } });
    else showSnackbar(t('recordAbsence.done', person));
    navigation.reset({ index: routes.length - 1, routes });
  }

  const needsCover = shiftsQuery.data?.displacedShifts.some(
    (shift) => shift.end > now && shift.memberIds.length <= shift.requiredCount,
  );
  const footer = (
    <SubmitFooter
      mutation={recordMutation}
      label={t(needsCover ? 'recordAbsence.submitAndCover' : 'recordAbsence.submit')}
      onPress={handleSubmit((values) => recordMutation.mutate(values, { onSuccess: closeForm }))}
    />
  );

  return (
    <Screen title={t('recordAbsence.title')} footer={footer}>
      <Card>
        <CardHeading
          left={<Avatar name={person.name} />}
          title={person.name}
          subtitle={describePerson(person, departmentsById)}
        />
        <AbsenceKindField control={control} />
        {partialShiftPeriod && (
          <WrapRow>
            <Chip
              label={t('recordAbsence.wholeShift')}
              isSelected={period?.isAllDay === true}
              onPress={() => applyPeriod(wholeDayPeriod)}
            />
            <Chip
              label={t('recordAbsence.wentHome')}
              isSelected={period?.isAllDay === false}
              onPress={() => applyPeriod(partialShiftPeriod)}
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
