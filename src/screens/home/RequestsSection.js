import { useNavigation } from '@react-navigation/native';

import { QueryErrorNotice, RowGroup, SectionHeader } from '../../components';
import { RequestRow } from '../../components/requests/RequestRow';

const MAX_ROW_COUNT = 3;

/** The first requests of `requestsQuery`. Renders nothing while there is none. */
export function RequestsSection({ title, actionLabel, requestsQuery }) {
  const navigation = useNavigation();

  const requests = requestsQuery.data;
  if (requestsQuery.error) return <QueryErrorNotice title={title} query={requestsQuery} />;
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
