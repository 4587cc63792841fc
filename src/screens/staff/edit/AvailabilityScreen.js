import { saveAvailabilitySchema, toAvailabilityDays } from '@rotaline/domain';
import { cloneDeep, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice, Screen, SubmitFooter, useFormCallable, useSchemaForm } from '../../../components';
import { useMember } from '../../../hooks';
import { useAvailability } from '../../../hooks/staff/useAvailability';
import { MemberQueryState } from '../MemberQueryState';
import { DayAvailabilityCard } from './DayAvailabilityCard';

const MONDAY = 0;
const FRIDAY = 4;

function AvailabilityForm({ member, rows }) {
  const { t } = useTranslation();
  const form = useSchemaForm(saveAvailabilitySchema, {
    memberId: member.id,
    days: toAvailabilityDays(rows),
  });
  const submission = useFormCallable('saveAvailability', form, () => t('staff.availability.saved'));

  function copyMondayToWeekdays() {
    const { memberId, days } = form.getValues();
    const copiedDays = days.map((day, weekday) =>
      cloneDeep(weekday <= FRIDAY ? days[MONDAY] : day),
    );
    form.reset({ memberId, days: copiedDays }, { keepDefaultValues: true });
  }

  return (
    <Screen
      title={t('staff.availability.title')}
      subtitle={member.name}
      footer={
        <SubmitFooter
          mutation={submission}
          label={t('common.save')}
          onPress={form.handleSubmit(submission.mutate)}
        />
      }
    >
      <Notice message={t('staff.availability.hint')} />
      {range(7).map((weekday) => (
        <DayAvailabilityCard
          key={weekday}
          control={form.control}
          weekday={weekday}
          onCopy={weekday === MONDAY ? copyMondayToWeekdays : undefined}
        />
      ))}
    </Screen>
  );
}

export function AvailabilityScreen({ route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const memberQuery = useMember(memberId);
  const availabilityQuery = useAvailability(memberId);

  if (memberQuery.data && availabilityQuery.data) {
    return <AvailabilityForm member={memberQuery.data} rows={availabilityQuery.data} />;
  }
  return (
    <Screen title={t('staff.availability.title')}>
      <MemberQueryState query={[memberQuery, availabilityQuery]} />
    </Screen>
  );
}
