import { useNavigation } from '@react-navigation/native';
import { getRequestMessageParams } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { Avatar } from '../display/Avatar';
import { ListRow } from '../layout/ListRow';
import { useIsNarrow } from '../layout/useIsNarrow';
import { describeRequestKind, formatRequestSummary } from './describeRequest';
import { RequestStatusPill } from './RequestStatusPill';

/** A row that opens the request. It is titled by type for the member's own, and otherwise by person. */
export function RequestRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const openRequest = () => navigation.navigate('RequestDetail', { requestId: request.id });
  const statusPill = <RequestStatusPill request={request} />;
  const statusProps = useIsNarrow()
    ? { titleAccessory: <View style={styles.trailing}>{statusPill}</View>, right: null }
    : { right: statusPill };

  if (request.memberId === member.id) {
    const { label, icon, tone } = describeRequestKind(request);
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={formatRequestSummary(request)}
        {...statusProps}
        onPress={openRequest}
      />
    );
  }

  const isIncoming = request.coverMemberId === member.id && request.status === 'pending';
  const hasStatus = isIncoming || request.status !== 'pending';
  return (
    <ListRow
      left={<Avatar name={request.memberName} />}
      title={request.memberName}
      subtitle={t(
        isIncoming ? 'requests.incomingSummary' : 'requests.summary',
        getRequestMessageParams(request),
      )}
      {...(hasStatus && statusProps)}
      onPress={openRequest}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: 'auto' },
});
