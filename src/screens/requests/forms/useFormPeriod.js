import { createRequestPeriod, leaveFormSchema } from '@rotaline/domain';
import { useWatch } from 'react-hook-form';

import { useSession } from '../../../hooks';

/** Returns the period that a leave form's fields describe, or null while they describe none. */
export function useFormPeriod(control) {
  const { timeZone } = useSession();
  const [fromDate, toDate, isAllDay, fromTime, toTime] = useWatch({
    control,
    name: ['fromDate', 'toDate', 'isAllDay', 'fromTime', 'toTime'],
  });
  const { data } = leaveFormSchema.safeParse({ fromDate, toDate, isAllDay, fromTime, toTime });
  if (!data) return null;
  try {
    return createRequestPeriod(data, timeZone);
  } catch (error) {
    if (error.code === 'invalidLeaveTimes') return null;
    throw error;
  }
}
