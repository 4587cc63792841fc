import { areNamesEquivalent } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, Text, TextInput } from '../../components';
import { BULK_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { useCallable } from '../../hooks';

/** The session ends, and this sheet with it, when the server deletes the member document. */
export function DeleteOrganisationSheet({ name, onDismiss }) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const deletion = useCallable('deleteOrg', { timeoutMs: BULK_CALL_TIMEOUT_MS });

  return (
    <FormSheet
      icon="alert"
      tone="danger"
      title={t('settings.deletion.title', { name })}
      subtitle={t('settings.deletion.subtitle')}
      submitLabel={t('settings.deletion.confirm')}
      isDestructive
      isSubmitDisabled={!areNamesEquivalent(typedName, name)}
      isBusy={deletion.isPending || deletion.isSuccess}
      error={deletion.error}
      onSubmit={() => deletion.mutate({ organisationName: typedName })}
      onDismiss={onDismiss}
    >
      <Text isMuted>{t('settings.deletion.message')}</Text>
      <TextInput
        label={t('fields.organisationName')}
        helperText={t('settings.deletion.instruction', { name })}
        autoCorrect={false}
        onChangeText={setTypedName}
      />
    </FormSheet>
  );
}
