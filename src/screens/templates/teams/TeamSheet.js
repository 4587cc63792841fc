import { teamSchema } from '@rotaline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CallableDialog,
  FormSheet,
  SelectField,
  TextField,
  useDepartmentOptions,
  useSchemaForm,
} from '../../../components';
import { useCallable, useServices, useSession } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';
import { MembersField } from './MembersField';

/** Edits `team`, which is new when it has no `id`. A new team can go in any of `departments`. */
export function TeamSheet({ team, departments = [], onSaved, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { departmentsById } = useSession();
  const departmentOptions = useDepartmentOptions(departments);
  const [teamId] = useState(() => team.id ?? createId());
  const { control, handleSubmit, formState } = useSchemaForm(teamSchema, {
    name: '',
    memberIds: [],
    ...team,
    id: teamId,
  });
  const departmentId = useWatch({ control, name: 'departmentId' });
  const saveMutation = useCallable('saveTeams', {
    onSuccess: (_, { teams: [savedTeam] }) => {
      showSnackbar(t('teams.saved'));
      onSaved?.(savedTeam);
      onDismiss();
    },
  });
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const hasDepartmentField = !team.id && departments.length > 1;

  function reportDeletion() {
    showSnackbar(t('teams.deleted'));
    onDeleted?.();
    onDismiss();
  }

  return (
    <>
      <FormSheet
        title={t(team.id ? 'teams.edit' : 'teams.create')}
        subtitle={hasDepartmentField ? undefined : departmentsById[departmentId].name}
        isDirty={formState.isDirty}
        isBusy={saveMutation.isPending}
        error={saveMutation.error}
        onSubmit={handleSubmit((values) => saveMutation.mutate({ teams: [values] }))}
        onDismiss={onDismiss}
      >
        <TextField control={control} name="name" label={t('teams.name')} />
        {hasDepartmentField && (
          <SelectField control={control} name="departmentId" options={departmentOptions} />
        )}
        <MembersField control={control} departmentId={departmentId} />
        {team.id ? (
          <Button
            variant="dangerOutlined"
            label={t('teams.delete')}
            disabled={saveMutation.isPending}
            requiresNetwork
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        ) : null}
      </FormSheet>
      {isDeleteDialogOpen && (
        <CallableDialog
          title={t('teams.deleteTitle', { name: team.name })}
          message={t('teams.deleteMessage')}
          functionName="deleteTeam"
          input={{ teamId }}
          onSuccess={reportDeletion}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
