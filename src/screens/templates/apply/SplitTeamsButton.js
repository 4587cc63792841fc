import { createTeamCrew, listWorkersWithoutTeam, splitIntoTeams } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Button, FieldFrame } from '../../../components';
import { useCallable, useMembers, useServices } from '../../../hooks';
import { getErrorMessage } from '../../../i18n/errors';
import { listUnusedTeamNames } from '../labels';

/** Offers to create a team for each of `teamIndexes` from the workers who have none. */
export function SplitTeamsButton({ departmentId, teams, crews, teamIndexes, onCreated }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { data: members = [] } = useMembers({ departmentIds: [departmentId] });
  const saveMutation = useCallable('saveTeams');
  const workers = listWorkersWithoutTeam({ members, teams: [...teams, ...crews], departmentId });
  const teamCount = teamIndexes.length;
  if (teamCount === 0 || workers.length < teamCount) return null;

  function createTeams() {
    const names = listUnusedTeamNames(teams, teamCount);
    const newTeams = splitIntoTeams(workers, teamCount).map((memberIds, index) => ({
      id: createId(),
      departmentId,
      name: names[index],
      memberIds,
    }));
    const newCrews = newTeams.map((team, index) => createTeamCrew(team, teamIndexes[index]));
    saveMutation.mutate({ teams: newTeams }, { onSuccess: () => onCreated(newCrews) });
  }

  const people = t('units.people', { count: workers.length });
  return (
    <FieldFrame
      helperText={t('templates.apply.splitHelp')}
      errorMessage={saveMutation.error && getErrorMessage(saveMutation.error)}
    >
      <Button
        variant="tonal"
        icon="auto-fix"
        label={t('templates.apply.split', { count: teamCount, people })}
        isBusy={saveMutation.isPending}
        requiresNetwork
        onPress={createTeams}
      />
    </FieldFrame>
  );
}
