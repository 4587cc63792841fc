import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 15_000;

/** Returns true once the mutation's current attempt has been pending for 15 seconds. */
export function useIsSlow({ isPending, submittedAt }) {
  const [slowSubmittedAt, setSlowSubmittedAt] = useState(null);

  useEffect(() => {
    if (!isPending) return undefined;
    const timeoutId = setTimeout(() => setSlowSubmittedAt(submittedAt), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, [isPending, submittedAt]);

  return isPending && slowSubmittedAt === submittedAt;
}
