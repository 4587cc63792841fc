import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, RowGroup, SectionHeader } from '../../../components';
import { RequestRow } from '../../requests/components/RequestRow';

const MAX_ROW_COUNT = 3;

/** The first requests of `requestsQuery`. Renders nothing while there is none. */
export function RequestsSection({
  title,
  actionLabel,
  requestsQuery: { data: requests, error, retry },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (error)
    return (
      <ErrorNotice title={title} error={error} actionLabel={t('common.retry')} onAction={retry} />
    );
  if (!requests?.length) return null;
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={actionLabel}
        onAction={() => navigation.navigate('Requests')}
      />
      <RowGroup>
        {requests.slice(0, MAX_ROW_COUNT).map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </>
  );
}
