import { getLocalDateTime } from '@rotaline/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { ListRow, Notice, Text } from '../../components';
import { ChangeList } from '../../components/audit/ChangeList';
import { describeAuditChanges } from '../../components/audit/describeAuditChanges';
import { findWorstViolation } from '../../components/shifts';
import { useSession } from '../../hooks';
import { formatList, joinDetails } from '../../utils';
import { getAuditIcon } from './getAuditIcon';

function listWorstViolations(violations) {
  return Object.values(groupBy(violations, ({ ruleName }) => ruleName)).map(findWorstViolation);
}

function getMessageParams({ actorId, actorName, messageParams }, namesakeNames) {
  const { memberId, memberName, coverMemberId, coverMemberName } = messageParams;
  return {
    ...messageParams,
    actorName: namesakeNames[actorId] ?? actorName,
    memberName: namesakeNames[memberId] ?? memberName,
    coverMemberName: namesakeNames[coverMemberId] ?? coverMemberName,
  };
}

function OverrideNotice({ entry }) {
  const { t } = useTranslation();
  const ruleTexts = listWorstViolations(entry.overriddenViolations).map((violation) =>
    t(`audit.overriddenRules.${violation.ruleName}`, violation),
  );
  return (
    <Notice
      tone="danger"
      icon={null}
      title={t('audit.overrode', { rules: formatList(ruleTexts) })}
      message={t('audit.quotedReason', { reason: entry.overrideReason })}
    />
  );
}

/** An update always shows its changes. The fields of a creation or a deletion show on a press. */
export function AuditEntryRow({ entry, namesakeNames }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timeZone } = useSession();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entry.id]);
  const changes = describeAuditChanges(entry, timeZone);
  const isExpandable = changes.length > 0 && !(entry.before && entry.after);
  const areChangesVisible = isExpandable ? isExpanded : changes.length > 0;
  const messageParams = getMessageParams(entry, namesakeNames);
  const eventKey = `audit.events.${entry.eventName}`;

  return (
    <ListRow
      {...getAuditIcon(entry)}
      title={t(`${eventKey}.title`, messageParams)}
      subtitle={joinDetails(
        t(`${eventKey}.detail`, messageParams),
        t('audit.byActor', messageParams),
      )}
      right={
        <View style={styles.time}>
          <Text variant="bodySmall" isMuted>
            {getLocalDateTime(entry.at, timeZone).time}
          </Text>
          {isExpandable && (
            <Icon
              source={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color={colors.onSurfaceVariant}
            />
          )}
        </View>
      }
      {...(isExpandable && {
        'aria-expanded': isExpanded,
        onPress: () => setIsExpanded(!isExpanded),
      })}
    >
      {(entry.overrideReason || areChangesVisible) && (
        <>
          {entry.overrideReason && <OverrideNotice entry={entry} />}
          {areChangesVisible && <ChangeList changes={changes} />}
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
});
