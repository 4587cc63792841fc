import { getWallClockMinutes } from '@rotaline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Columns, Text, TimeField, WrapRow } from '../../components';
import { suggestShiftName } from '../../utils';

export const STANDARD_TIMES = {
  early: { startTime: '06:00', endTime: '14:00' },
  late: { startTime: '14:00', endTime: '22:00' },
  day: { startTime: '06:00', endTime: '18:00' },
  night: { startTime: '22:00', endTime: '06:00' },
};

/** Start and end, with one-tap standard times. The name follows the times until the user types another. */
export function ShiftTimeFields({ form }) {
  const { t } = useTranslation();
  const { control, getValues, setValue, trigger } = form;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const times = { startTime, endTime };

  function changeTimes(changedTimes) {
    const nextTimes = { ...times, ...changedTimes };
    const isNameSuggested = ['', suggestShiftName(times)].includes(getValues('name'));
    const values = isNameSuggested
      ? { ...nextTimes, name: suggestShiftName(nextTimes) }
      : nextTimes;
    for (const [name, value] of Object.entries(values))
      setValue(name, value, { shouldDirty: true });
    trigger(Object.keys(values));
  }

  return (
    <>
      <WrapRow>
        {Object.entries(STANDARD_TIMES).map(([kind, standardTimes]) => (
          <Chip
            key={kind}
            label={t(`shifts.kinds.${kind}`)}
            isSelected={standardTimes.startTime === startTime && standardTimes.endTime === endTime}
            onPress={() => changeTimes(standardTimes)}
          />
        ))}
      </WrapRow>
      <Columns minColumnWidth={112}>
        <TimeField
          control={control}
          name="startTime"
          onChange={(time) => changeTimes({ startTime: time })}
        />
        <TimeField
          control={control}
          name="endTime"
          onChange={(time) => changeTimes({ endTime: time })}
        />
      </Columns>
      {startTime !== endTime && (
        <Text variant="bodySmall" isMuted>
          {t(endTime < startTime ? 'shifts.form.lengthOvernight' : 'shifts.form.length', {
            hours: getWallClockMinutes(times) / 60,
          })}
        </Text>
      )}
    </>
  );
}
