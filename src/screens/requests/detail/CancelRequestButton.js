import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../../components';
import { useCallable, useSession } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

function getConsequenceKey({ status, type, memberId }, member) {
  if (status === 'pending') return 'pending';
  if (type === 'overtime') return 'claim';
  return memberId === member.id ? 'ownLeave' : 'otherLeave';
}

export function CancelRequestButton({ request }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('requests.cancel.action', { context: request.type });
  const cancellation = useCallable('cancelRequest', {
    onSuccess() {
      setIsConfirming(false);
      showSnackbar(t('requests.cancel.done'));
    },
  });

  return (
    <>
      <Button
        requiresNetwork
        variant="dangerOutlined"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('requests.cancel.title', { action: label })}
          message={t(`requests.cancel.${getConsequenceKey(request, member)}`, request)}
          confirmLabel={label}
          cancelLabel={t('requests.cancel.keep')}
          isBusy={cancellation.isPending}
          error={cancellation.error}
          onConfirm={() => cancellation.mutate({ requestId: request.id })}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
