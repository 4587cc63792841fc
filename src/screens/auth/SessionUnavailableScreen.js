import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen, UnavailableState } from '../../components';
import { useIdentity } from '../../hooks/useIdentity';

/** Shown when the session cannot load: after `error`, or offline with nothing cached. */
export function SessionUnavailableScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const { signOut } = useIdentity();
  return (
    <Screen title={t('common.appName')}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <UnavailableState
          title={t('session.unavailableTitle')}
          message={t('session.unavailableMessage')}
        />
      )}
      <Button variant="text" label={t('session.signOut')} onPress={signOut} />
    </Screen>
  );
}
