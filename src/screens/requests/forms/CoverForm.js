import { compact, uniqBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardSkeleton,
  EmptyState,
  Notice,
  QueryState,
  SelectField,
  TextField,
} from '../../../components';
import { useOwnShifts, useShift } from '../../../hooks';
import { ColleagueField, SwapShiftField, useShiftOptions } from './coverFields';
import { RequestFormFrame } from './RequestFormFrame';
import { useRequestForm } from './useRequestForm';

export function CoverForm({ shiftId: initialShiftId = null }) {
  const { t } = useTranslation();
  const shiftsQuery = useOwnShifts();
  // The shift that the form was opened from may lie beyond the member's next shifts.
  const { data: initialShift } = useShift(initialShiftId);
  const shiftOptions = useShiftOptions(
    uniqBy(compact([...(shiftsQuery.data ?? []), initialShift]), ({ id }) => id),
  );
  const form = useRequestForm({
    type: 'cover',
    shiftId: initialShiftId,
    coverMemberId: null,
    swapShiftId: null,
  });
  const { control, setValue } = form;
  const [shiftId, coverMemberId] = useWatch({ control, name: ['shiftId', 'coverMemberId'] });
  const hasShifts = shiftOptions.length > 0;

  const clearSwapShift = () => setValue('swapShiftId', null);

  function clearColleague() {
    setValue('coverMemberId', null);
    clearSwapShift();
  }

  return (
    <RequestFormFrame title={t('requests.form.coverTitle')} form={form} canSubmit={hasShifts}>
      <QueryState
        query={shiftsQuery}
        skeleton={<CardSkeleton cardCount={1} />}
        isEmpty={!hasShifts}
        empty={
          <EmptyState
            icon="account-switch"
            title={t('requests.form.noShiftsTitle')}
            message={t('requests.form.noShiftsMessage')}
          />
        }
      >
        <Card>
          <SelectField
            control={control}
            name="shiftId"
            options={shiftOptions}
            onChange={clearColleague}
          />
          {shiftId && (
            <ColleagueField control={control} shiftId={shiftId} onChange={clearSwapShift} />
          )}
          {coverMemberId && (
            <SwapShiftField control={control} shiftId={shiftId} colleagueId={coverMemberId} />
          )}
          <TextField
            control={control}
            name="reason"
            label={t('requests.form.note')}
            multiline
            helperText={t(
              coverMemberId ? 'requests.form.colleagueNote' : 'requests.form.privateNote',
            )}
          />
        </Card>
        <Notice message={t('requests.form.staysYours')} />
      </QueryState>
    </RequestFormFrame>
  );
}
