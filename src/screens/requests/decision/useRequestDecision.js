import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverridePrompt } from '../../../components/shifts';
import { useCallable } from '../../../hooks';
import { showErrorSnackbar, showSnackbar } from '../../../stores/snackbarStore';

/**
 * `decideRequest(request, { decision, note, coverMemberId })` asks for an override when a rule would
 * break, reports the outcome, and resolves to whether the request was decided.
 */
export function useRequestDecision() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useCallable('decideRequest');
  const { runWithOverride, overrideSheet } = useOverridePrompt();

  function createFindCoverAction([shiftId, ...nextShiftIds]) {
    if (!shiftId) return undefined;
    return {
      label: t('findCover.title'),
      onPress: () => navigation.navigate('FindCover', { shiftId, nextShiftIds }),
    };
  }

  async function decideRequest({ id, memberName }, input) {
    try {
      const { isCancelled, result } = await runWithOverride((override) =>
        mutation.mutateAsync({ ...input, requestId: id, override }),
      );
      if (isCancelled) return false;
      showSnackbar(
        t('requests.decision.done', { context: input.decision, memberName }),
        createFindCoverAction(result.openShiftIds),
      );
      return true;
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
