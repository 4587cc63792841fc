import { useNavigation } from '@react-navigation/native';
import { nameSchema, shiftFormSchema } from '@rotaline/domain';
import { pick } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';

import { useDiscardGuard, useSchemaForm } from '../../components';
import { useOverridePrompt } from '../../components/shifts';
import { useCallFunction, useServices, useSession, useToday } from '../../hooks';
import { useFetchShift } from '../../hooks/shifts/useFetchShift';
import { getErrorMessage } from '../../i18n/errors';
import { showSnackbar } from '../../stores/snackbarStore';
import { STANDARD_TIMES } from './ShiftTimeFields';

const firstShiftFormSchema = shiftFormSchema.safeExtend({ departmentName: nameSchema });
const END_TIME_ERROR_CODES = ['shiftTooLong', 'invalidShiftTimes'];

function getFormValues(shift) {
  return pick(shift, Object.keys(shiftFormSchema.shape));
}

/**
 * The state and the save of the form for `shift`, or for a new shift with `defaults`. While the
 * organisation has no department, the form also takes a `departmentName` and creates it.
 */
export function useShiftForm(shift, defaults) {
  const navigation = useNavigation();
  const callFunction = useCallFunction();
  const fetchShift = useFetchShift();
  const { createId } = useServices();
  const { editableDepartments, activeSites } = useSession();
  const today = useToday();
  const { runWithOverride, overrideSheet } = useOverridePrompt();
  const [shiftId] = useState(() => shift?.id ?? createId());
  const [newDepartmentId] = useState(() =>
    !shift && editableDepartments.length === 0 ? createId() : null,
  );
  const [expectedUpdatedAt, setExpectedUpdatedAt] = useState(shift?.updatedAt ?? null);
  const [savingStatus, setSavingStatus] = useState(null);
  const [error, setError] = useState(null);

  const newShiftValues = {
    ...STANDARD_TIMES.early,
    name: t('shifts.kinds.early'),
    startDate: defaults.startDate ?? today,
    departmentId: newDepartmentId ?? defaults.departmentId ?? editableDepartments[0]?.id,
    departmentName: '',
    breakMinutes: 0,
    requiredCount: 1,
    requiredSkills: [],
    notes: '',
  };
  const form = useSchemaForm(
    newDepartmentId ? firstShiftFormSchema : shiftFormSchema,
    shift ? getFormValues(shift) : newShiftValues,
  );
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  // The other person's changes replace the fields that this user has not touched.
  async function reloadShift() {
    const latestShift = await fetchShift(shiftId);
    form.reset(getFormValues(latestShift), { keepDirtyValues: true });
    setExpectedUpdatedAt(latestShift.updatedAt);
  }

  async function showSaveError(saveError) {
    if (END_TIME_ERROR_CODES.includes(saveError.code)) {
      form.setError('endTime', { message: getErrorMessage(saveError) });
      return;
    }
    setError(saveError);
    if (saveError.code === 'staleShift') await reloadShift().catch(setError);
  }

  async function sendShift({ departmentName, ...fields }, status) {
    if (newDepartmentId) {
      await callFunction('saveDepartment', {
        departmentId: newDepartmentId,
        siteId: activeSites[0].id,
        name: departmentName,
      });
    }
    const { isCancelled } = await runWithOverride((override) =>
      callFunction('saveShift', { ...fields, shiftId, expectedUpdatedAt, status, override }),
    );
    if (isCancelled) return;

    const publishedKey = shift?.status === 'published' ? 'shifts.form.saved' : 'shifts.published';
    showSnackbar(t(status === 'draft' ? 'shifts.form.draftSaved' : publishedKey));
    disableGuard();
    if (shift) navigation.goBack();
    else navigation.replace('ShiftDetail', { shiftId });
  }

  async function saveShift(status) {
    setError(null);
    setSavingStatus(status);
    const submitForm = form.handleSubmit((values) => sendShift(values, status));
    await submitForm().catch(showSaveError);
    setSavingStatus(null);
  }

  return {
    form,
    needsDepartment: Boolean(newDepartmentId),
    savingStatus,
    error,
    saveShift,
    overrideSheet,
  };
}
