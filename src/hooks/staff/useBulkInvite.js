import { DomainError, INVITE_BATCH_SIZE } from '@rotaline/domain';
import { useMutation } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';
import { useState } from 'react';

import { useCallFunction } from '../useCallFunction';

/**
 * Returns a mutation that invites `memberIds` batch by batch, and resolves to the number of mails
 * sent. It rejects with `invitesFailed` if any mail fails. `processedCount` reports its progress.
 */
export function useBulkInvite() {
  const callFunction = useCallFunction();
  const [processedCount, setProcessedCount] = useState(0);

  async function inviteMembers(memberIds) {
    let sentCount = 0;
    let failedCount = 0;
    let remainingCount = memberIds.length;
    setProcessedCount(0);
    for (const batchIds of chunk(memberIds, INVITE_BATCH_SIZE)) {
      const result = await callFunction('inviteMembers', { memberIds: batchIds });
      sentCount += result.sentCount;
      failedCount += result.failedCount;
      remainingCount -= batchIds.length;
      setProcessedCount(memberIds.length - remainingCount);
      // When a whole batch fails, the SMTP server is down or its quota is used up.
      if (result.failedCount === batchIds.length) break;
    }
    if (failedCount > 0) {
      throw new DomainError('invitesFailed', `inviteMembers returned failedCount ${failedCount}`, {
        count: failedCount + remainingCount,
      });
    }
    return sentCount;
  }

  return { ...useMutation({ mutationFn: inviteMembers }), processedCount };
}
