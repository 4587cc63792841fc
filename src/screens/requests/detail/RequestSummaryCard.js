import { Card, CardHeading, IconTile, Text } from '../../../components';
import { describeHandover } from '../../../components/requests/describeEffect';
import {
  describeRequestKind,
  formatRequestSummary,
} from '../../../components/requests/describeRequest';
import { RequestStatusPill } from '../../../components/requests/RequestStatusPill';
import { useSession } from '../../../hooks';
import { joinDetails } from '../../../utils';
import { RequestReason } from '../RequestReason';

export function RequestSummaryCard({ request, children }) {
  const { member, departmentsById } = useSession();
  const { icon, tone } = describeRequestKind(request);
  const claimDepartment =
    request.type === 'overtime' ? departmentsById[request.departmentIds[0]] : null;
  const isLive = request.status === 'pending' || request.status === 'approved';
  return (
    <Card>
      <CardHeading
        left={<IconTile icon={icon} tone={tone} />}
        title={request.memberName}
        subtitle={joinDetails(formatRequestSummary(request), claimDepartment?.name)}
        pill={<RequestStatusPill request={request} />}
      />
      {isLive && request.coverMemberName ? <Text>{describeHandover(request, member)}</Text> : null}
      <RequestReason request={request} />
      {children}
    </Card>
  );
}
