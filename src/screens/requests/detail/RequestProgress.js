import { isAwaitingColleague } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, SectionHeader, Text } from '../../../components';
import { STATUS_APPEARANCES } from '../../../components/requests/RequestStatusPill';
import { useSession } from '../../../hooks';
import { formatInstant } from '../../../utils';

function ProgressRow({ icon, tone = 'neutral', title, instant, children }) {
  const { timeZone } = useSession();
  return (
    <ListRow
      left={<IconTile icon={icon} tone={tone} isRound />}
      title={title}
      subtitle={instant && formatInstant(instant, timeZone)}
    >
      {children}
    </ListRow>
  );
}

function getLastStepKey(request, reader) {
  if (request.status !== 'pending') return `outcome_${request.closeCause ?? request.status}`;
  if (!isAwaitingColleague(request)) return 'awaitingDecision';
  return request.coverMemberId === reader.id ? 'awaitingReader' : 'awaitingColleague';
}

/** What has happened to the request so far, and what it waits for. */
export function RequestProgress({ request }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { createdBy, memberId, createdAt, coverAcceptedAt, decidedAt, decisionNote, status } =
    request;
  return (
    <>
      <SectionHeader title={t('requests.detail.progress')} />
      <RowGroup>
        <ProgressRow
          icon="send-outline"
          title={t(
            createdBy === memberId ? 'requests.detail.sent' : 'requests.detail.recorded',
            request,
          )}
          instant={createdAt}
        />
        {coverAcceptedAt && (
          <ProgressRow
            icon="account-check-outline"
            title={t('requests.detail.accepted', request)}
            instant={coverAcceptedAt}
          />
        )}
        <ProgressRow
          {...STATUS_APPEARANCES[status]}
          title={t(`requests.detail.${getLastStepKey(request, member)}`, request)}
          instant={decidedAt}
        >
          {decisionNote ? <Text>{t('requests.quote', { text: decisionNote })}</Text> : null}
        </ProgressRow>
      </RowGroup>
    </>
  );
}
