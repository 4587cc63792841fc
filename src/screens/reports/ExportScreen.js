import { exportShiftsSchema } from '@rotaline/domain';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  Screen,
  SectionHeader,
  Text,
  useSchemaForm,
} from '../../components';
import { CalendarSyncButton } from '../../components/calendar/CalendarSyncButton';
import { useCallable, useSession, useShareFile, useToday } from '../../hooks';
import { createRangePresets } from '../../utils';
import { ExportFields } from './ExportFields';

const PRESET_NAMES = ['next90Days', 'thisWeek', 'nextWeek', 'lastMonth', 'thisMonth', 'nextMonth'];
const EXPORT_TIMEOUT_MS = 300_000;

function ExportResultNotice({ result: { shiftCount, draftCount } }) {
  const { t } = useTranslation();
  const draftMessage = draftCount > 0 && t('reports.draftsLeftOut', { count: draftCount });
  return shiftCount > 0 ? (
    <Notice
      isAnnounced
      tone="success"
      title={t('export.exported', { count: shiftCount })}
      message={draftMessage}
    />
  ) : (
    <Notice
      isAnnounced
      tone="warning"
      title={t('export.emptyTitle')}
      message={draftMessage || t('export.emptyMessage')}
    />
  );
}

function CalendarSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('calendar.title')} />
      <Card>
        <Text isMuted>{t('calendar.explanation')}</Text>
        <CalendarSyncButton variant="tonal" label={t('calendar.addAll')} />
      </Card>
    </>
  );
}

/** `route.params` may hold initial values of the form. */
export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { member, isSupervisor, departments, sites } = useSession();
  const presets = createRangePresets(PRESET_NAMES, useToday());
  const ownDepartments = departments.filter(({ id }) => member.departmentIds.includes(id));
  const readableDepartments = isSupervisor ? departments : ownDepartments;
  const readableSites = sites.filter((site) =>
    readableDepartments.some(({ siteId }) => siteId === site.id),
  );
  const defaultDepartment = ownDepartments[0] ?? readableDepartments[0];

  const { control, handleSubmit } = useSchemaForm(exportShiftsSchema, {
    scope: isSupervisor ? 'department' : 'mine',
    format: isSupervisor ? 'csv' : 'ical',
    departmentId: defaultDepartment?.id ?? null,
    siteId: defaultDepartment?.siteId ?? null,
    fromDate: presets[0].fromDate,
    toDate: presets[0].toDate,
    ...route.params,
  });
  const share = useShareFile();
  const exportShifts = useCallable('exportShifts', {
    timeoutMs: EXPORT_TIMEOUT_MS,
    onMutate: share.reset,
    onSuccess: ({ file }) => file && share.mutate(file),
  });
  const error = exportShifts.error ?? share.error;
  const isResultCurrent = isEqual(useWatch({ control }), exportShifts.variables);

  return (
    <Screen
      title={t('export.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          {exportShifts.data && isResultCurrent && !error && (
            <ExportResultNotice result={exportShifts.data} />
          )}
          <Button
            requiresNetwork
            icon="export-variant"
            label={t('export.submit')}
            isBusy={exportShifts.isPending || share.isPending}
            onPress={handleSubmit((input) => exportShifts.mutate(input))}
          />
        </>
      }
    >
      {!isSupervisor && <CalendarSection />}
      <SectionHeader title={t('export.fileTitle')} />
      <ExportFields
        control={control}
        departments={readableDepartments}
        sites={readableSites}
        presets={presets}
      />
      {isSupervisor && <CalendarSection />}
    </Screen>
  );
}
