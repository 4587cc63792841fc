import { useTranslation } from 'react-i18next';

import { Notice, NoticePlaceholder } from '../../../components';
import { describeEffect } from '../../../components/requests/describeEffect';

/** What approving `request` would do to the roster. A claim does nothing to it. */
export function RequestEffect({ request, previewQuery }) {
  const { t } = useTranslation();
  if (request.type === 'overtime') return null;
  if (!previewQuery.data)
    return (
      <NoticePlaceholder
        query={previewQuery}
        unavailableMessage={t('requests.effect.unavailable')}
      />
    );
  return <Notice {...describeEffect(request, previewQuery.data)} />;
}
