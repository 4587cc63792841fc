import { getViolationKey, overrideSchema, selectErrors } from '@rotaline/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../display/Notice';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/textFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { ViolationCard } from './ViolationCard';

const reasonSchema = overrideSchema.pick({ reason: true });

/** Shows the violations of a refused call and repeats the call with a reason. See `useOverridePrompt`. */
export function OverrideSheet({ initialViolations, sendCall, onSuccess, onFailure, onCancel }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(reasonSchema, { reason: '' });
  const [violations, setViolations] = useState(initialViolations);
  const [error, setError] = useState(null);
  const blockingViolations = selectErrors(violations);

  async function submitOverride({ reason }) {
    setError(null);
    try {
      onSuccess(await sendCall({ reason, violationKeys: violations.map(getViolationKey) }));
    } catch (callError) {
      if (callError.code === 'rulesViolated') setViolations(callError.details.violations);
      else if (callError.code === 'staleShift') onFailure(callError);
      else setError(callError);
    }
  }

  return (
    <FormSheet
      icon="alert"
      tone="danger"
      title={t('override.title', {
        count: uniq(blockingViolations.map(({ ruleName }) => ruleName)).length,
      })}
      subtitle={t('override.subtitle', {
        memberNames: uniq(blockingViolations.map(({ memberName }) => memberName)),
        maxCount: 2,
        shift: blockingViolations[0].shift,
      })}
      submitLabel={t('override.submit')}
      isDestructive
      isDirty={formState.isDirty}
      isBusy={formState.isSubmitting}
      error={error}
      onSubmit={handleSubmit(submitOverride)}
      onDismiss={onCancel}
    >
      {violations !== initialViolations && (
        <Notice tone="warning" message={t('override.changed')} />
      )}
      {violations.map((violation) => (
        <ViolationCard key={getViolationKey(violation)} violation={violation} />
      ))}
      <TextField
        control={control}
        name="reason"
        label={t('override.reason')}
        helperText={t('override.reasonHelp')}
      />
    </FormSheet>
  );
}
