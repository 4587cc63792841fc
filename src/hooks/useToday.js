import { getLocalDate } from '@rotaline/domain';

import { useNow } from './useNow';
import { useSession } from './useSession';

/** Returns today's `yyyy-MM-dd` date in the organisation's time zone. */
export function useToday() {
  const { timeZone } = useSession();
  return getLocalDate(useNow(), timeZone);
}
