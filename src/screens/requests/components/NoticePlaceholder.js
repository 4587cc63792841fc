import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice, Skeleton, SkeletonBlock } from '../../../components';

/** Stands in for a `Notice` whose `query` has no data: it is loading, has failed or is offline. */
export function NoticePlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.error)
    return (
      <ErrorNotice error={query.error} actionLabel={t('common.retry')} onAction={query.retry} />
    );
  if (query.isUnavailable)
    return (
      <Notice tone="neutral" icon="cloud-off-outline" message={t('requests.effect.unavailable')} />
    );
  return (
    <Skeleton>
      <SkeletonBlock height={40} />
    </Skeleton>
  );
}
