import { getRequestKind, hasErrors, isLeaveRequest, isUnderstaffed } from '@rotaline/domain';
import { compact, uniqBy } from 'es-toolkit';
import { t } from 'i18next';

import { describeViolation } from '../shifts/describeViolation';

const MAX_LISTED_NAME_COUNT = 3;

export function joinSentences(...sentences) {
  return compact(sentences).join(' ');
}

/** "40 h that week." or "44 h that week, adding 4 h of overtime." */
export function describeWorkload(workload) {
  return t('requests.effect.weeklyHours', {
    ...workload,
    context: workload.addedOvertimeHours > 0 ? 'overtime' : undefined,
  });
}

function describeUnderstaffedShifts(understaffedShifts) {
  const count = understaffedShifts.length;
  if (count === 0) return null;
  const distinctShifts = uniqBy(
    understaffedShifts,
    ({ name, memberIds, requiredCount }) => `${memberIds.length}/${requiredCount} ${name}`,
  );
  if (distinctShifts.length > 1) return t('requests.effect.mixedShortShifts', { count });
  const [{ name, startDate, memberIds, requiredCount }] = understaffedShifts;
  return t('requests.effect.shortShifts', {
    count,
    shiftName: name,
    startDate,
    assignedCount: memberIds.length,
    requiredCount,
  });
}

function describeVacancies(request, { shifts, concurrentLeave }) {
  const shortage = describeUnderstaffedShifts(shifts.filter(isUnderstaffed));
  const names = uniqBy(concurrentLeave, ({ memberId }) => memberId).map(
    ({ memberName }) => memberName,
  );
  return {
    tone: shortage ? 'danger' : 'success',
    icon: shortage ? 'account-alert-outline' : undefined,
    message: joinSentences(
      !isLeaveRequest(request) && t('requests.effect.nobodyNamed'),
      shortage ??
        t(shifts.length === 0 ? 'requests.effect.noShifts' : 'requests.effect.staysStaffed'),
      names.length > 0 &&
        t('requests.effect.othersOff', {
          count: names.length,
          names,
          maxCount: MAX_LISTED_NAME_COUNT,
        }),
    ),
  };
}

function getAssignmentTone({ violations, workloads }) {
  if (hasErrors(violations)) return 'danger';
  return violations.length > 0 || workloads.some(({ addedOvertimeHours }) => addedOvertimeHours > 0)
    ? 'warning'
    : 'success';
}

function describeAssignments(request, preview) {
  const { violations, workloads } = preview;
  const workloadSentences = workloads.map((workload) =>
    request.type === 'offer'
      ? describeWorkload(workload)
      : t('requests.effect.memberHours', { ...workload, hoursText: describeWorkload(workload) }),
  );
  return {
    tone: getAssignmentTone(preview),
    message: joinSentences(
      !hasErrors(violations) && t('requests.effect.noRuleBroken'),
      ...violations.map((violation) => describeViolation(violation).detail),
      ...workloadSentences,
    ),
  };
}

/** Returns the `Notice` props that summarise the server's preview of approving `request`. */
export function describeEffect(request, preview) {
  return preview.workloads.length > 0
    ? describeAssignments(request, preview)
    : describeVacancies(request, preview);
}

/** "Tom Reid takes the shift. Asha takes Late on Sat 13 March in return." */
export function describeHandover(request, reader) {
  const key = request.coverMemberId === reader.id ? 'ownHandover' : 'handover';
  return t(`requests.effect.${key}`, { ...request, context: getRequestKind(request) });
}
