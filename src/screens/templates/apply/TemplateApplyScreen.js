import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { useSession } from '../../../hooks';
import { usePreviousRun } from '../../../hooks/templates/useTemplateRuns';
import { useTeams } from '../../../hooks/templates/useTemplates';
import { NoDepartmentState } from '../NoDepartmentState';
import { TemplateLoader } from '../TemplateLoader';
import { ApplyForm } from './ApplyForm';

function DepartmentApplyForm({ templateId, runId, ...formProps }) {
  const { title, departmentId } = formProps;
  const teamsQuery = useTeams([departmentId]);
  const previousRunQuery = usePreviousRun({ templateId, departmentId, runId });
  return (
    <TemplateLoader
      title={title}
      templateId={templateId}
      otherQueries={[teamsQuery, previousRunQuery]}
    >
      {(template, teams, previousRun) => (
        <ApplyForm template={template} teams={teams} previousRun={previousRun} {...formProps} />
      )}
    </TemplateLoader>
  );
}

/** Applies `templateId`. With `runId` and its `departmentId`, it extends that run. */
export function TemplateApplyScreen({ route }) {
  const { t } = useTranslation();
  const { editableDepartments } = useSession();
  const { templateId, runId } = route.params;
  const [selectedDepartmentId, setSelectedDepartmentId] = useState(route.params.departmentId);
  const departmentId = selectedDepartmentId ?? editableDepartments[0]?.id;
  const title = t(runId ? 'templates.apply.extendTitle' : 'templates.apply.title');
  if (!departmentId) {
    return (
      <Screen title={title}>
        <NoDepartmentState />
      </Screen>
    );
  }
  return (
    <DepartmentApplyForm
      key={departmentId}
      title={title}
      templateId={templateId}
      departmentId={departmentId}
      runId={runId}
      onChangeDepartment={runId ? undefined : setSelectedDepartmentId}
    />
  );
}
