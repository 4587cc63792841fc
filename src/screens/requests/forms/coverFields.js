import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, IconTile, SelectField, ShiftIcon } from '../../../components';
import { useCallableQuery, useNow, useSession } from '../../../hooks';
import { useColleagueShifts } from '../../../hooks/requests';
import { formatDate, formatTimeRange, joinDetails } from '../../../utils';

export function useShiftOptions(shifts) {
  const { departmentsById } = useSession();
  const now = useNow();
  return shifts
    .filter((shift) => shift.start > now)
    .map((shift) => ({
      value: shift.id,
      label: joinDetails(formatDate(shift.startDate), shift.name),
      description: joinDetails(formatTimeRange(shift), departmentsById[shift.departmentId].name),
      left: <ShiftIcon shift={shift} />,
    }));
}

function LoadedSelectField({ query, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField disabled={!query.data} {...fieldProps} />
      <ErrorNotice error={query.error} actionLabel={t('common.retry')} onAction={query.retry} />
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

export function SwapShiftField({ control, colleagueId }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const query = useColleagueShifts(colleagueId);
  const shiftOptions = useShiftOptions(
    query.data?.filter(({ memberIds }) => !memberIds.includes(member.id)) ?? [],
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
