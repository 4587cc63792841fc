import { groupOverrideSchema } from '@rotaline/domain';
import { intersection } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, MultiSelectField, TextField, useSchemaForm } from '../../../components';
import { RULE_ICONS } from '../../../components/shifts';
import { useSession } from '../../../hooks';
import { describeConflictGroup, describeConflictRow } from './conflictRows';

/** Takes one reason for `groups`, which share a rule. `onSubmit` receives an override, or null. */
export function ConflictSheet({ groups, overrides, onSubmit, onDismiss }) {
  const { t } = useTranslation();
  const { constraints } = useSession();
  const [{ ruleName }] = groups;
  const options = groups.map((group) => ({
    value: group.key,
    label: group.memberName,
    avatarName: group.memberName,
    description: describeConflictGroup(group, constraints),
  }));
  const groupKeys = groups.map(({ key }) => key);
  const currentOverride = overrides
    .map((override) => ({ ...override, groupKeys: intersection(override.groupKeys, groupKeys) }))
    .find((override) => override.groupKeys.length > 0);
  const { control, handleSubmit, formState } = useSchemaForm(
    groupOverrideSchema,
    currentOverride ?? { reason: '', groupKeys },
  );

  return (
    <FormSheet
      title={t(`rules.${ruleName}.title`)}
      subtitle={describeConflictRow(groups, constraints)}
      icon={RULE_ICONS[ruleName]}
      tone="danger"
      submitLabel={t('override.submit')}
      isDestructive
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((override) => onSubmit(override))}
      onDismiss={onDismiss}
    >
      {groups.length > 1 && (
        <MultiSelectField control={control} name="groupKeys" options={options} />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('override.reason')}
        helperText={t('override.reasonHelp')}
      />
      {currentOverride && (
        <Button
          variant="text"
          label={t('templates.preview.removeOverride')}
          onPress={() => onSubmit(null)}
        />
      )}
    </FormSheet>
  );
}
