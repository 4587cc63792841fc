import { useTranslation } from 'react-i18next';

import { Button, Columns, ErrorNotice } from '../../../components';
import { useCallable } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

/** For the colleague whom a pending cover request names. */
export function CoverAnswerButtons({ request }) {
  const { t } = useTranslation();
  const answer = useCallable('answerCoverRequest', {
    onSuccess: (_result, { isAccepted }) =>
      showSnackbar(
        t(isAccepted ? 'requests.detail.answeredYes' : 'requests.detail.answeredNo', request),
      ),
  });

  function getButtonProps(isAccepted) {
    const isBusy = answer.isPending && answer.variables.isAccepted === isAccepted;
    return {
      isBusy,
      disabled: answer.isPending && !isBusy,
      requiresNetwork: true,
      onPress: () => answer.mutate({ requestId: request.id, isAccepted }),
    };
  }

  return (
    <>
      <ErrorNotice error={answer.error} />
      {request.coverAcceptedAt ? (
        <Button
          variant="outlined"
          label={t('requests.detail.withdrawAcceptance')}
          {...getButtonProps(false)}
        />
      ) : (
        <Columns>
          <Button
            variant="outlined"
            label={t('requests.decision.decline')}
            {...getButtonProps(false)}
          />
          <Button label={t('requests.detail.accept')} {...getButtonProps(true)} />
        </Columns>
      )}
    </>
  );
}
