import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useIsSlow } from '../../hooks/auth/useIsSlow';

/** Offers to repeat a `mutation` that has not answered for 15 seconds. */
export function SlowCallNotice({ mutation }) {
  const { t } = useTranslation();
  if (!useIsSlow(mutation)) return null;
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      isAnnounced
      message={t('auth.slow')}
      actionLabel={t('common.retry')}
      onAction={() => mutation.mutate(mutation.variables)}
    />
  );
}
