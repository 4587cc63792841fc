import { removeCrew, setCrew } from '@rotaline/domain';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, RowGroup, SectionHeader, useField } from '../../../components';
import { CrewRow } from '../CrewRow';
import { CrewSheet } from './CrewSheet';
import { SplitTeamsButton } from './SplitTeamsButton';

/** Binds each of the template's offsets to a team or to individual staff. */
export function CrewsField({ control, teamOffsets, teams, departmentId }) {
  const { t } = useTranslation();
  const { value: crews, onChange, errorMessage } = useField({ control, name: 'crews' });
  const [editedIndex, setEditedIndex] = useState(null);
  const findCrew = (teamIndex) => crews.find((crew) => crew.teamIndex === teamIndex);

  function resolveCrew(teamIndex) {
    const crew = findCrew(teamIndex);
    if (!crew?.teamId) return crew;
    const team = teams.find(({ id }) => id === crew.teamId);
    return team && { teamName: team.name, memberIds: team.memberIds };
  }

  function selectCrew(crew) {
    onChange(crew ? setCrew(crews, crew) : removeCrew(crews, editedIndex));
    setEditedIndex(null);
  }

  return (
    <>
      <SectionHeader title={t('templates.apply.crewsTitle')} />
      <SplitTeamsButton
        departmentId={departmentId}
        teams={teams}
        crews={crews}
        teamIndexes={range(teamOffsets.length).filter((teamIndex) => !findCrew(teamIndex))}
        onCreated={(newCrews) => onChange(newCrews.reduce(setCrew, crews))}
      />
      <FieldFrame errorMessage={errorMessage}>
        <RowGroup>
          {teamOffsets.map((offset, teamIndex) => (
            <CrewRow
              key={teamIndex}
              offset={offset}
              crew={resolveCrew(teamIndex)}
              requiresNetwork
              onPress={() => setEditedIndex(teamIndex)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      {editedIndex !== null && (
        <CrewSheet
          title={t('templates.apply.startDay', { number: teamOffsets[editedIndex] + 1 })}
          teamIndex={editedIndex}
          crew={findCrew(editedIndex)}
          teams={teams}
          departmentId={departmentId}
          onSelect={selectCrew}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
