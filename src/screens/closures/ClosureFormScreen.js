import { createClosureSchema } from '@rotaline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateRangeField,
  MultiSelectField,
  Notice,
  Screen,
  TextField,
  useDepartmentOptions,
  useDiscardGuard,
  useSchemaForm,
} from '../../components';
import { CancelShiftsDialog } from '../../components/shifts';
import { useServices, useSession, useToday } from '../../hooks';
import { showSnackbar } from '../../stores/snackbarStore';
import { formatDateRange, joinDetails } from '../../utils';
import { useDepartmentSummary } from './useDepartmentSummary';

function CreateClosureDialog({ input, onCreated, onDismiss }) {
  const { t } = useTranslation();
  const today = useToday();
  const { name, departmentIds, fromDate, toDate } = input;
  const departmentSummary = useDepartmentSummary(departmentIds);
  return (
    <CancelShiftsDialog
      title={t('closures.confirmTitle', { name })}
      message={joinDetails(formatDateRange(fromDate, toDate, today), departmentSummary)}
      previewFunctionName="previewClosure"
      previewInput={{ departmentIds, fromDate, toDate }}
      confirmLabel={t('closures.submit')}
      functionName="createClosure"
      input={input}
      onSuccess={onCreated}
      onDismiss={onDismiss}
    />
  );
}

export function ClosureFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { editableDepartments } = useSession();
  const departmentOptions = useDepartmentOptions(editableDepartments);
  const [closureId] = useState(createId);
  const [submittedInput, setSubmittedInput] = useState(null);
  const { control, handleSubmit, formState } = useSchemaForm(createClosureSchema, {
    closureId,
    name: '',
    departmentIds: editableDepartments.map(({ id }) => id),
    fromDate: null,
    toDate: null,
  });
  const departmentSummary = useDepartmentSummary(useWatch({ control, name: 'departmentIds' }));
  const disableGuard = useDiscardGuard(formState.isDirty);

  function closeForm() {
    disableGuard();
    setSubmittedInput(null);
    navigation.goBack();
    showSnackbar(t('closures.created'));
  }

  return (
    <Screen
      title={t('closures.formTitle')}
      footer={
        <Button
          label={t('common.continue')}
          requiresNetwork
          onPress={handleSubmit((input) => setSubmittedInput(input))}
        />
      }
    >
      <Card>
        <TextField control={control} name="name" placeholder={t('closures.namePlaceholder')} />
        <DateRangeField control={control} />
        <MultiSelectField
          control={control}
          name="departmentIds"
          options={departmentOptions}
          text={departmentSummary}
        />
      </Card>
      <Notice message={t('closures.explanation')} />
      {submittedInput && (
        <CreateClosureDialog
          input={submittedInput}
          onCreated={closeForm}
          onDismiss={() => setSubmittedInput(null)}
        />
      )}
    </Screen>
  );
}
