import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../display/Notice';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Explains why `query` failed, and offers Retry. Renders nothing while it has no error. */
export function QueryErrorNotice({ query: { error, retry }, title }) {
  const { t } = useTranslation();
  return (
    <ErrorNotice title={title} error={error} actionLabel={t('common.retry')} onAction={retry} />
  );
}

/** Replaces a `Notice` whose `query` has no data: it is loading, has failed or is offline. */
export function NoticePlaceholder({ query, unavailableMessage, height = 40 }) {
  if (query.error) return <QueryErrorNotice query={query} />;
  if (query.isUnavailable)
    return <Notice tone="neutral" icon="cloud-off-outline" message={unavailableMessage} />;
  return (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}
