import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Avatar, Card, Pill, PressableCardHeading, Text } from '../../../components';
import { describeHandover } from '../../../components/requests/describeEffect';
import {
  describeRequestKind,
  formatRequestSummary,
} from '../../../components/requests/describeRequest';
import { useSession } from '../../../hooks';
import { useRequestPreview } from '../../../hooks/requests';
import { DecisionControls } from '../decision/DecisionControls';
import { RequestEffect } from '../decision/RequestEffect';
import { RequestReason } from '../RequestReason';

export function QueueCard({ request, displayName, note, onChangeNote }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const previewQuery = useRequestPreview(request.id, { enabled: useIsFocused() });

  return (
    <Card testID={`request-${request.id}`}>
      <PressableCardHeading
        left={<Avatar name={request.memberName} />}
        title={displayName}
        subtitle={formatRequestSummary(request)}
        pill={<Pill {...describeRequestKind(request)} />}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
      {request.coverMemberId && <Text>{describeHandover(request, member)}</Text>}
      <RequestReason request={request} numberOfLines={3} />
      <RequestEffect request={request} previewQuery={previewQuery} />
      <DecisionControls
        request={request}
        decisionErrorCode={previewQuery.data?.decisionErrorCode}
        note={note}
        onChangeNote={onChangeNote}
      />
    </Card>
  );
}
