import { shiftTypeSchema } from '@rotaline/domain';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  FormSheet,
  NumberField,
  TextField,
  TimeField,
  useSchemaForm,
} from '../../../components';
import { suggestShiftName } from '../../../utils';

const NEW_SHIFT_TIMES = { start: '06:00', end: '14:00', breakMinutes: 0 };

function suggestName({ start, end }) {
  return suggestShiftName({ startTime: start, endTime: end });
}

/** Edits `shiftType`, or a new one when it is null. `onSave` receives null to remove it. */
export function ShiftTypeSheet({ shiftType, onSave, onDismiss }) {
  const { t } = useTranslation();
  const initialValues = shiftType ?? { name: suggestName(NEW_SHIFT_TIMES), ...NEW_SHIFT_TIMES };
  const { control, handleSubmit, getValues, setValue, formState } = useSchemaForm(
    shiftTypeSchema,
    initialValues,
  );

  const suggestedName = suggestName(useWatch({ control }));
  const previousSuggestionRef = useRef(suggestedName);
  useEffect(() => {
    if (getValues('name') === previousSuggestionRef.current) setValue('name', suggestedName);
    previousSuggestionRef.current = suggestedName;
  }, [suggestedName, getValues, setValue]);

  return (
    <FormSheet
      title={t('templates.editor.shiftTitle')}
      submitLabel={t(shiftType ? 'common.apply' : 'common.add')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => onSave(values))}
      onDismiss={onDismiss}
    >
      <Columns>
        <TimeField control={control} name="start" label={t('fields.startTime')} />
        <TimeField control={control} name="end" label={t('fields.endTime')} />
      </Columns>
      <TextField control={control} name="name" label={t('templates.editor.shiftName')} />
      <NumberField
        control={control}
        name="breakMinutes"
        isInteger
        suffix={t('templates.editor.minutes')}
      />
      {shiftType && (
        <Button
          variant="dangerOutlined"
          label={t('templates.editor.removeShift')}
          onPress={() => onSave(null)}
        />
      )}
    </FormSheet>
  );
}
