import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, TextField } from '../../../components';
import { useSession, useToday } from '../../../hooks';
import { useLeaveShifts } from '../../../hooks/requests';
import { LeaveShifts } from '../LeaveShifts';
import { AbsenceKindField, LeavePeriodFields, LeaveTypeField } from './leaveFields';
import { RequestFormFrame } from './RequestFormFrame';
import { useFormPeriod } from './useFormPeriod';
import { useRequestForm } from './useRequestForm';

export function LeaveForm({ type: initialType }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const today = useToday();
  const initialDate = initialType === 'absence' ? today : '';
  const form = useRequestForm({
    type: initialType,
    absenceKind: 'sickness',
    fromDate: initialDate,
    toDate: initialDate,
    isAllDay: true,
    fromTime: null,
    toTime: null,
  });
  const { control } = form;
  const isAbsence = useWatch({ control, name: 'type' }) === 'absence';
  const period = useFormPeriod(control);
  const shiftsQuery = useLeaveShifts(member.id, period);

  return (
    <RequestFormFrame title={t('requests.form.leaveTitle')} form={form}>
      <LeaveTypeField control={control} />
      <Card>
        {isAbsence && <AbsenceKindField control={control} />}
        <LeavePeriodFields control={control} minDate={isAbsence ? undefined : today} />
        <TextField
          control={control}
          name="reason"
          label={t('requests.form.note')}
          multiline
          helperText={t('requests.form.privateNote')}
        />
      </Card>
      {period && <LeaveShifts query={shiftsQuery} />}
    </RequestFormFrame>
  );
}
