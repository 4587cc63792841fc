import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, IconTile, Text, TextLink } from '../../../components';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, isSupervisor, departmentsById } = useSession();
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
      {isSupervisor && (
        <TextLink
          label={t('roster.person.profile')}
          onPress={() => navigation.navigate('StaffProfile', { memberId: request.memberId })}
        />
      )}
    </Card>
  );
}
