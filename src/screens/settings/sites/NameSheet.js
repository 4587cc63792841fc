import { saveDepartmentSchema, saveSiteSchema } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSchemaForm } from '../../../components';
import { useCallable } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

const SCHEMAS = { site: saveSiteSchema, department: saveDepartmentSchema };

/** Renames `target`, or creates it when it has no name yet. */
export function NameSheet({ target, onDismiss }) {
  const { t } = useTranslation();
  const { kind, input, functionNames } = target;
  const isNew = target.name === undefined;
  const { control, handleSubmit, formState } = useSchemaForm(SCHEMAS[kind], {
    ...input,
    name: target.name ?? '',
  });
  const { mutate, isPending, error } = useCallable(functionNames.save, {
    onSuccess: (_result, { name }) => {
      onDismiss();
      showSnackbar(t(isNew ? 'sites.added' : 'sites.renamed', { name }));
    },
  });
  const submitForm = handleSubmit((values) => mutate(values));

  return (
    <FormSheet
      title={t(`sites.${kind}.${isNew ? 'add' : 'rename'}`)}
      submitLabel={t(isNew ? 'common.add' : 'common.save')}
      isDirty={formState.isDirty}
      isBusy={isPending}
      error={error}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        control={control}
        name="name"
        label={t(`sites.${kind}.nameLabel`)}
        placeholder={t(`sites.${kind}.placeholder`)}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
