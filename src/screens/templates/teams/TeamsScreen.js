import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CreateFab,
  EmptyState,
  GroupedList,
  ListRow,
  QueryState,
  Screen,
  useDepartmentOptions,
} from '../../../components';
import { useMembers, useSession } from '../../../hooks';
import { useTeams } from '../../../hooks/templates/useTemplates';
import { formatList, getFirstName, joinDetails } from '../../../utils';
import { NoDepartmentState } from '../NoDepartmentState';
import { TeamSheet } from './TeamSheet';

const MAX_LISTED_NAME_COUNT = 4;

function TeamRow({ team, onPress }) {
  const { t } = useTranslation();
  const { data: departmentMembers = [] } = useMembers({ departmentIds: [team.departmentId] });
  const memberIds = new Set(team.memberIds);
  const firstNames = departmentMembers
    .filter(({ id }) => memberIds.has(id))
    .map(({ name }) => getFirstName(name));
  return (
    <ListRow
      icon="account-group-outline"
      title={team.name}
      subtitle={joinDetails(
        memberIds.size > 0 ? t('units.people', { count: memberIds.size }) : t('teams.nobody'),
        formatList(firstNames, MAX_LISTED_NAME_COUNT),
      )}
      requiresNetwork
      onPress={onPress}
    />
  );
}

function TeamList({ teams, onSelect }) {
  const departmentOptions = useDepartmentOptions(useSession().editableDepartments);
  const teamsByDepartmentId = groupBy(teams, ({ departmentId }) => departmentId);
  const sections = departmentOptions.map(({ value, label, description }) => ({
    key: value,
    title: joinDetails(label, description),
    data: teamsByDepartmentId[value] ?? [],
  }));
  return (
    <GroupedList
      sections={sections}
      hasFab
      renderItem={({ item: team }) => <TeamRow team={team} onPress={() => onSelect(team)} />}
    />
  );
}

export function TeamsScreen() {
  const { t } = useTranslation();
  const { editableDepartments } = useSession();
  const teamsQuery = useTeams(editableDepartments.map(({ id }) => id));
  const [editedTeam, setEditedTeam] = useState(null);
  const createTeam = () => setEditedTeam({ departmentId: editableDepartments[0].id });
  const emptyState =
    editableDepartments.length === 0 ? (
      <NoDepartmentState />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title={t('teams.emptyTitle')}
        message={t('teams.emptyMessage')}
      >
        <Button icon="plus" label={t('teams.create')} requiresNetwork onPress={createTeam} />
      </EmptyState>
    );
  return (
    <Screen
      title={t('teams.title')}
      isScrollable={false}
      isRefreshing={teamsQuery.isRefreshing}
      fab={
        teamsQuery.data?.length > 0 && <CreateFab label={t('teams.create')} onPress={createTeam} />
      }
    >
      <QueryState query={teamsQuery} empty={emptyState}>
        {(teams) => <TeamList teams={teams} onSelect={setEditedTeam} />}
      </QueryState>
      {editedTeam && (
        <TeamSheet
          team={editedTeam}
          departments={editableDepartments}
          onDismiss={() => setEditedTeam(null)}
        />
      )}
    </Screen>
  );
}
