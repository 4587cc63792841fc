import { hasErrors, isShiftOpenToMember, selectErrors } from '@rotaline/domain';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useOwnPendingRequests, useShiftAssessments } from '../../hooks/requests';
import { useCallable } from '../../hooks/useCallable';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { showErrorSnackbar, showSnackbar } from '../../stores/snackbarStore';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { Card } from '../layout/Card';
import { RULE_ICONS } from '../shifts/describeViolation';
import { NoticePlaceholder } from '../states/queryNotices';
import { describeWorkload, joinSentences } from './describeEffect';

function WithdrawControls({ offer }) {
  const { t } = useTranslation();
  const cancellation = useCallable('cancelRequest', {
    onSuccess: () => showSnackbar(t('openShifts.withdrawn')),
    onError: showErrorSnackbar,
  });
  return (
    <>
      <Notice icon="clock-outline" message={t('openShifts.offered')} />
      <Button
        requiresNetwork
        variant="outlined"
        label={t('openShifts.withdraw')}
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate({ requestId: offer.id })}
      />
    </>
  );
}

function BlockedNotice({ violations }) {
  const { t } = useTranslation();
  const errors = uniqBy(selectErrors(violations), ({ ruleName }) => ruleName);
  const reasons = errors.map((error) =>
    t(`openShifts.reasons.${error.ruleName}`, {
      ...error,
      context: error.averagingWeeks > 1 ? 'averaged' : undefined,
    }),
  );
  return (
    <Notice
      tone="neutral"
      icon={RULE_ICONS[errors[0].ruleName]}
      title={t('openShifts.blocked')}
      message={joinSentences(...reasons)}
    />
  );
}

/** The verdict on an open shift, with Offer or Withdraw. `assessmentsQuery` is from `useShiftAssessments`. */
export function OfferControls({ shift, assessmentsQuery }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { data: pendingRequests } = useOwnPendingRequests();
  const submission = useCallable('submitRequest', {
    onSuccess: () => showSnackbar(t('openShifts.offerSent')),
    onError(error) {
      showErrorSnackbar(error);
      assessmentsQuery.retry();
    },
  });
  const offer = pendingRequests?.find(
    ({ type, shiftId }) => type === 'offer' && shiftId === shift.id,
  );
  const assessment = assessmentsQuery.data?.[shift.id];

  if (offer) return <WithdrawControls offer={offer} />;
  if (!assessment)
    return (
      <NoticePlaceholder
        query={assessmentsQuery}
        unavailableMessage={t('requests.effect.unavailable')}
      />
    );
  if (hasErrors(assessment.violations)) return <BlockedNotice violations={assessment.violations} />;

  const isAvailable = assessment.violations.length === 0;
  return (
    <>
      <Notice
        tone={isAvailable ? 'success' : 'warning'}
        message={joinSentences(
          t(isAvailable ? 'openShifts.fits' : 'openShifts.outsideAvailability'),
          describeWorkload(assessment),
        )}
      />
      <Button
        requiresNetwork
        icon="hand-back-right"
        label={t('openShifts.offer')}
        isBusy={submission.isPending}
        onPress={() =>
          submission.mutate({ requestId: createId(), type: 'offer', shiftId: shift.id })
        }
      />
    </>
  );
}

/** `OfferControls` on a card of their own. Renders nothing unless `shift` is open to this worker. */
export function OpenShiftOffer({ shift }) {
  const { member, isSupervisor } = useSession();
  const now = useNow();
  const isOpenToMember = !isSupervisor && isShiftOpenToMember(member, shift, now);
  const assessmentsQuery = useShiftAssessments([shift], { enabled: isOpenToMember });
  if (!isOpenToMember) return null;
  return (
    <Card>
      <OfferControls shift={shift} assessmentsQuery={assessmentsQuery} />
    </Card>
  );
}
