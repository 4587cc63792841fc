import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CallableDialog } from '../../../components';
import { useSession } from '../../../hooks';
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

  function reportCancellation() {
    setIsConfirming(false);
    showSnackbar(t('requests.cancel.done'));
  }

  return (
    <>
      <Button
        requiresNetwork
        variant="dangerOutlined"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CallableDialog
          title={t('requests.cancel.title', { action: label })}
          message={t(`requests.cancel.${getConsequenceKey(request, member)}`, request)}
          confirmLabel={label}
          cancelLabel={t('requests.cancel.keep')}
          functionName="cancelRequest"
          input={{ requestId: request.id }}
          onSuccess={reportCancellation}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
