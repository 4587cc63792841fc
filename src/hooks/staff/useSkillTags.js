import { useMemo } from 'react';

import { createSkillsQuery } from '../../services/queries/staff';
import { sortByName } from '../../utils';
import { useLiveQuery } from '../useLiveQuery';

/**
 * Returns the skill tags that someone holds, in alphabetical order; none until they have loaded.
 * It costs one read per tag. Workers may not call it.
 */
export function useSkillTags() {
  const { data: skills } = useLiveQuery({
    queryKey: ['skills'],
    createQueries: (scope) => [createSkillsQuery(scope)],
  });
  return useMemo(() => sortByName(skills ?? []).map((skill) => skill.name), [skills]);
}
