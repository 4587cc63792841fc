import { decideRequestSchema } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSchemaForm } from '../../../components';

const noteFormSchema = decideRequestSchema.pick({ note: true });

export function DecisionNoteSheet({ request, note, onSave, onDismiss }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(noteFormSchema, { note });

  function saveNote(values) {
    onSave(values.note);
    onDismiss();
  }

  return (
    <FormSheet
      title={t('requests.decision.noteTitle', request)}
      submitLabel={t('common.done')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveNote)}
      onDismiss={onDismiss}
    >
      <TextField
        control={control}
        name="note"
        multiline
        autoFocus
        helperText={t('requests.decision.noteHelp')}
      />
    </FormSheet>
  );
}
