import { getMoveVerdict } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconTile, QueryErrorNotice, SelectField, ShiftIcon } from '../../../components';
import { describeViolation } from '../../../components/shifts';
import { useCallableQuery, useNow, useOwnShifts, useSession } from '../../../hooks';
import { useColleagueShifts } from '../../../hooks/requests';
import { formatDate, formatTimeRange, joinDetails } from '../../../utils';

/** Returns an option for each of `shifts` that has not started. A shift may carry a `warning`. */
export function useShiftOptions(shifts) {
  const { departmentsById } = useSession();
  const now = useNow();
  return shifts
    .filter((shift) => shift.start > now)
    .map((shift) => ({
      value: shift.id,
      label: joinDetails(formatDate(shift.startDate), shift.name),
      description: joinDetails(
        formatTimeRange(shift),
        departmentsById[shift.departmentId].name,
        shift.warning,
      ),
      left: shift.warning ? (
        <IconTile icon="alert-outline" tone="warning" />
      ) : (
        <ShiftIcon shift={shift} />
      ),
    }));
}

function LoadedSelectField({ query, ...fieldProps }) {
  return (
    <>
      <SelectField disabled={!query.data} {...fieldProps} />
      <QueryErrorNotice query={query} />
    </>
  );
}

export function ColleagueField({ control, shiftId, onChange }) {
  const { t } = useTranslation();
  const query = useCallableQuery('listCoverColleagues', { shiftId });
  const colleagues = query.data?.colleagues ?? [];
  const coverMemberId = useWatch({ control, name: 'coverMemberId' });
  const selectedColleague = colleagues.find(({ id }) => id === coverMemberId);
  const options = [
    {
      value: null,
      label: t('requests.form.anyone'),
      description: t('requests.form.anyoneHelp'),
      left: <IconTile icon="account-group" tone="neutral" isRound />,
    },
    ...colleagues.map(({ id, name, distinctName, isEligible }) => ({
      value: id,
      label: distinctName,
      description: t(isEligible ? 'requests.form.colleagueFree' : 'requests.form.colleagueBusy'),
      avatarName: name,
    })),
  ];
  const helperText = selectedColleague
    ? t('requests.form.colleagueHelp', selectedColleague)
    : t('requests.form.anyoneHelp');
  return (
    <LoadedSelectField
      query={query}
      control={control}
      name="coverMemberId"
      options={options}
      helperText={helperText}
      onChange={onChange}
    />
  );
}

/** The colleague's shifts. Those that would break a rule for the member in place of `shiftId` come last. */
export function SwapShiftField({ control, shiftId, colleagueId }) {
  const { t } = useTranslation();
  const { member, constraints } = useSession();
  const { data: assignedShifts = [] } = useOwnShifts({ includeEnded: true });
  const query = useColleagueShifts(colleagueId);

  function addWarning(shift) {
    const { violations } = getMoveVerdict({ member, assignedShifts, constraints }, shift, shiftId);
    return { ...shift, warning: violations[0] && describeViolation(violations[0]).shortText };
  }

  const shifts = (query.data ?? [])
    .filter(({ memberIds }) => !memberIds.includes(member.id))
    .map(addWarning);
  const shiftOptions = useShiftOptions(
    sortBy(shifts, [({ warning }) => Boolean(warning), 'start']),
  );
  const options = [
    {
      value: null,
      label: t('requests.form.noSwap'),
      left: <IconTile icon="minus" tone="neutral" />,
    },
    ...shiftOptions,
  ];
  return <LoadedSelectField query={query} control={control} name="swapShiftId" options={options} />;
}
