import { useNavigation } from '@react-navigation/native';
import { addDays, endLeaveEarlySchema, isDateInRange } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateField, FormSheet, useSchemaForm } from '../../../components';
import { useCallable, useServices, useToday } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

function EndLeaveSheet({ request, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const today = useToday();
  const [remainderId] = useState(createId);
  const minDate = addDays(request.fromDate, 1);
  const returnDate = isDateInRange(today, { fromDate: minDate, toDate: request.toDate })
    ? today
    : request.toDate;
  const { control, handleSubmit } = useSchemaForm(endLeaveEarlySchema, {
    requestId: request.id,
    remainderId,
    returnDate,
  });
  const endLeaveMutation = useCallable('endLeaveEarly', {
    onSuccess() {
      onDismiss();
      showSnackbar(t('requests.endEarly.done'));
      navigation.replace('RequestDetail', { requestId: remainderId });
    },
  });

  return (
    <FormSheet
      title={t('requests.endEarly.title', request)}
      isBusy={endLeaveMutation.isPending}
      error={endLeaveMutation.error}
      onSubmit={handleSubmit((values) => endLeaveMutation.mutate(values))}
      onDismiss={onDismiss}
    >
      <DateField
        control={control}
        name="returnDate"
        minDate={minDate}
        maxDate={request.toDate}
        helperText={t('requests.endEarly.help')}
      />
    </FormSheet>
  );
}

export function EndLeaveButton({ request }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        requiresNetwork
        variant="outlined"
        label={t('requests.endEarly.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EndLeaveSheet request={request} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
