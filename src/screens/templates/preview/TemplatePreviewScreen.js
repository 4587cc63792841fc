import { useTranslation } from 'react-i18next';

import { useSession } from '../../../hooks';
import { useTemplateRun } from '../../../hooks/templates/useTemplateRuns';
import { useTemplate } from '../../../hooks/templates/useTemplates';
import { formatDateRange, joinDetails } from '../../../utils';
import { DraftPreview } from './DraftPreview';

export function TemplatePreviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const { input } = route.params;
  const { data: template } = useTemplate(input.templateId);
  const { data: run = null } = useTemplateRun(input.runId);

  function openRun(committedShiftCount) {
    navigation.popTo('Templates');
    if (committedShiftCount > 0) navigation.navigate('TemplateRun', { runId: input.runId });
  }

  return (
    <DraftPreview
      subtitle={joinDetails(
        departmentsById[input.departmentId].name,
        formatDateRange(input.fromDate, input.toDate),
        t('templates.teamCount', { count: input.crews.length }),
      )}
      previewFunctionName="previewTemplateRun"
      commitFunctionName="applyTemplate"
      input={input}
      template={template}
      run={run}
      onCommitted={openRun}
    />
  );
}
