import { emailSchema } from '@rotaline/domain';

import { createMembersByEmailQuery } from '../../services/queries/staff';
import { useLiveQuery } from '../useLiveQuery';

/** Returns the members whose e-mail address is `text`. Disabled while `text` is not an address. */
export function useMembersByEmail(text) {
  const { success, data: email } = emailSchema.safeParse(text);
  return useLiveQuery({
    queryKey: ['membersByEmail', email],
    createQueries: (scope) => [createMembersByEmailQuery(scope, email)],
    enabled: success,
  });
}
