import { findNamesakes, getDistinctNames } from '@rotaline/domain';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { useLiveDocuments } from '../useLiveDocument';

function listNamedPeople({ actorId, actorName, messageParams }) {
  return [
    { id: actorId, name: actorName },
    { id: messageParams.memberId, name: messageParams.memberName },
    { id: messageParams.coverMemberId, name: messageParams.coverMemberName },
  ].filter(({ id }) => id);
}

/** Returns `getDistinctNames` for the people who share a name in `entries`. It reads only them. */
export function useNamesakeNames(entries) {
  const namesakeIds = useMemo(
    () => findNamesakes(entries.flatMap(listNamedPeople)).map(({ id }) => id),
    [entries],
  );
  const { data: members } = useLiveDocuments('members', namesakeIds);
  return useMemo(() => getDistinctNames(compact(members)), [members]);
}
