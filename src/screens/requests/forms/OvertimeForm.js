import { useTranslation } from 'react-i18next';

import {
  Card,
  DateField,
  EmptyState,
  NumberField,
  SelectField,
  TextField,
  useDepartmentOptions,
} from '../../../components';
import { useSession, useToday } from '../../../hooks';
import { RequestFormFrame } from './RequestFormFrame';
import { useRequestForm } from './useRequestForm';

export function OvertimeForm() {
  const { t } = useTranslation();
  const { member, activeDepartments } = useSession();
  const today = useToday();
  const departmentOptions = useDepartmentOptions(activeDepartments);
  const ownDepartment = activeDepartments.find(({ id }) => member.departmentIds.includes(id));
  const form = useRequestForm({
    type: 'overtime',
    date: today,
    hours: null,
    departmentId: ownDepartment?.id ?? null,
  });
  const { control } = form;
  const hasDepartments = departmentOptions.length > 0;

  return (
    <RequestFormFrame
      title={t('requests.form.overtimeTitle')}
      form={form}
      canSubmit={hasDepartments}
    >
      {hasDepartments ? (
        <Card>
          <DateField control={control} name="date" />
          <NumberField
            control={control}
            name="hours"
            helperText={t('requests.form.overtimeHelp')}
          />
          <SelectField control={control} name="departmentId" options={departmentOptions} />
          <TextField control={control} name="reason" label={t('requests.form.note')} multiline />
        </Card>
      ) : (
        <EmptyState
          icon="factory"
          title={t('requests.form.noDepartmentTitle')}
          message={t('requests.form.noDepartmentMessage')}
        />
      )}
    </RequestFormFrame>
  );
}
