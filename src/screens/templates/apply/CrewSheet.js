import { createTeamCrew, individualStaffSchema } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  FormSheet,
  ListRow,
  OptionRow,
  RowSeparator,
  useSchemaForm,
} from '../../../components';
import { listUnusedTeamNames } from '../labels';
import { MembersField } from '../teams/MembersField';
import { TeamSheet } from '../teams/TeamSheet';

function IndividualStaffSheet({ departmentId, memberIds, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(individualStaffSchema, { memberIds });
  return (
    <FormSheet
      title={t('templates.apply.choosePeople')}
      submitLabel={t('common.continue')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => onSelect(values.memberIds))}
      onDismiss={onDismiss}
    >
      <MembersField control={control} departmentId={departmentId} />
    </FormSheet>
  );
}

/** Chooses who works the offset at `teamIndex`. `onSelect` receives a crew, or null for nobody. */
export function CrewSheet({ title, teamIndex, crew, teams, departmentId, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const [editedTeam, setEditedTeam] = useState(null);
  const [isChoosingPeople, setIsChoosingPeople] = useState(false);
  const currentTeam = teams.find(({ id }) => id === crew?.teamId);
  const selectTeam = (team) => onSelect(createTeamCrew(team, teamIndex));

  if (editedTeam) {
    return (
      <TeamSheet
        team={editedTeam}
        onSaved={selectTeam}
        onDeleted={() => onSelect(null)}
        onDismiss={onDismiss}
      />
    );
  }
  if (isChoosingPeople) {
    return (
      <IndividualStaffSheet
        departmentId={departmentId}
        memberIds={crew?.memberIds ?? []}
        onSelect={(memberIds) => onSelect({ teamIndex, teamId: null, memberIds })}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet title={title} isPadded={false} onDismiss={onDismiss}>
      {teams.map((team) => (
        <OptionRow
          key={team.id}
          label={team.name}
          description={t('units.people', { count: team.memberIds.length })}
          isChecked={team === currentTeam}
          onPress={() => selectTeam(team)}
        />
      ))}
      {teams.length > 0 && <RowSeparator />}
      {currentTeam && (
        <ListRow
          icon="pencil-outline"
          title={t('templates.apply.editTeam', { name: currentTeam.name })}
          onPress={() => setEditedTeam(currentTeam)}
        />
      )}
      <ListRow
        icon="account-multiple-plus-outline"
        title={t('teams.create')}
        onPress={() => setEditedTeam({ departmentId, name: listUnusedTeamNames(teams, 1)[0] })}
      />
      <ListRow
        icon="account-check-outline"
        title={t('templates.apply.choosePeople')}
        onPress={() => setIsChoosingPeople(true)}
      />
      {crew && (
        <ListRow
          icon="close"
          tone="neutral"
          title={t('templates.apply.leaveOut')}
          subtitle={t('templates.apply.leaveOutHelp')}
          right={null}
          onPress={() => onSelect(null)}
        />
      )}
    </BottomSheet>
  );
}
