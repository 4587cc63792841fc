import { useState } from 'react';

import { useAbsenceCandidates } from '../../../hooks/requests';
import { AbsenceForm } from './AbsenceForm';
import { AbsentPersonPicker } from './AbsentPersonPicker';

/** Without `memberId` it lists the people. Choosing one pushes the same route with their id. */
export function RecordAbsenceScreen({ navigation, route }) {
  const { people, queries } = useAbsenceCandidates();
  // Kept in state, because recording the absence takes a borrowed person off the list.
  const [person, setPerson] = useState(null);
  const listedPerson = people.find(({ id }) => id === route.params?.memberId);
  if (!person && listedPerson && !queries.some(({ isLoading }) => isLoading))
    setPerson(listedPerson);

  if (person) return <AbsenceForm person={person} />;
  return (
    <AbsentPersonPicker
      people={people}
      queries={queries}
      onSelect={({ id }) => navigation.push('RecordAbsence', { memberId: id })}
    />
  );
}
