import { useTranslation } from 'react-i18next';

import { ActionRow, Avatar, Button, IconButton, ListRow, Pill } from '../../../components';
import { describeViolation } from '../../../components/shifts';
import { useSession } from '../../../hooks';
import { joinDetails } from '../../../utils';
import { dialPhoneNumber } from '../../../utils/contactLinks';

function useHomeDepartmentName({ isOwnDepartment, departmentIds }) {
  const { departmentsById } = useSession();
  return isOwnDepartment ? null : departmentsById[departmentIds[0]]?.name;
}

export function EligibleCandidateRow({
  candidate,
  isBestMatch,
  hasOffered,
  isBusy,
  disabled,
  onAssign,
}) {
  const { t } = useTranslation();
  const departmentName = useHomeDepartmentName(candidate);
  const hasOvertime = candidate.addedOvertimeHours > 0;
  const actions = (
    <>
      {candidate.phone ? (
        <IconButton
          icon="phone-outline"
          label={t('findCover.call', candidate)}
          onPress={() => dialPhoneNumber(candidate.phone)}
        />
      ) : null}
      <Button
        isCompact
        requiresNetwork
        variant={isBestMatch ? 'primary' : 'tonal'}
        label={t('findCover.assign')}
        accessibilityLabel={t('findCover.assignPerson', candidate)}
        isBusy={isBusy}
        disabled={disabled && !isBusy}
        onPress={onAssign}
      />
    </>
  );

  return (
    <ActionRow
      left={<Avatar name={candidate.name} />}
      title={candidate.distinctName}
      titleAccessory={hasOffered && <Pill tone="success" label={t('findCover.offered')} />}
      subtitle={joinDetails(
        !candidate.isAvailable && t('rules.availability.short'),
        t(hasOvertime ? 'findCover.addedOvertime' : 'findCover.noOvertime', candidate),
        departmentName ?? t('findCover.hoursAfter', candidate),
        candidate.recentOvertimeHours > 0 && t('findCover.recentOvertime', candidate),
      )}
      actions={actions}
    />
  );
}

export function BlockedCandidateRow({ candidate, disabled, onAssign }) {
  const { t } = useTranslation();
  const departmentName = useHomeDepartmentName(candidate);
  const [firstError, ...otherErrors] = candidate.errors;
  const { icon, title, shortText } = describeViolation(firstError);
  return (
    <ListRow
      requiresNetwork
      left={<Avatar name={candidate.name} tone="neutral" />}
      title={candidate.distinctName}
      titleAccessory={<Pill tone="danger" icon={icon} label={shortText} />}
      subtitle={joinDetails(
        title,
        otherErrors.length > 0 && t('findCover.moreRules', { count: otherErrors.length }),
        departmentName,
      )}
      accessibilityHint={t('findCover.assignAnyway')}
      disabled={disabled}
      onPress={onAssign}
    />
  );
}
