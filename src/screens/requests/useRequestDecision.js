import { useTranslation } from 'react-i18next';

import { useOverridePrompt } from '../../components/shifts';
import { useDecideRequest } from '../../hooks/requests';
import { showSnackbar } from '../../stores/snackbarStore';
import { showErrorSnackbar } from './showErrorSnackbar';

/**
 * `decideRequest(request, { decision, note, coverMemberId })` asks for an override when a rule would
 * break, reports the outcome, and resolves to whether the request was decided.
 */
export function useRequestDecision() {
  const { t } = useTranslation();
  const mutation = useDecideRequest();
  const { runWithOverride, overrideSheet } = useOverridePrompt();

  async function decideRequest({ id, memberName }, input) {
    try {
      const { isCancelled } = await runWithOverride((override) =>
        mutation.mutateAsync({ ...input, requestId: id, override }),
      );
      if (!isCancelled)
        showSnackbar(t('requests.decision.done', { context: input.decision, memberName }));
      return !isCancelled;
    } catch (error) {
      showErrorSnackbar(error);
      return false;
    }
  }

  return {
    decideRequest,
    overrideSheet,
    pendingDecision: mutation.isPending ? mutation.variables.decision : null,
  };
}
