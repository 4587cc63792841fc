import { addDays } from '@rotaline/domain';

import { useSession } from '../../../hooks';
import { formatDateRange, formatList, joinDetails } from '../../../utils';
import { DraftPreview } from './DraftPreview';

export function CopyWeekPreviewScreen({ navigation, route }) {
  const { departmentsById } = useSession();
  const { input } = route.params;
  const { departmentIds, targetWeekStartDate, weekCount } = input;
  const departmentNames = departmentIds.map((id) => departmentsById[id].name);
  return (
    <DraftPreview
      subtitle={joinDetails(
        formatList(departmentNames, 2),
        formatDateRange(targetWeekStartDate, addDays(targetWeekStartDate, 7 * weekCount - 1)),
      )}
      previewFunctionName="previewWeekCopy"
      commitFunctionName="copyWeek"
      input={input}
      onCommitted={() =>
        navigation.popTo('Tabs', { screen: 'Roster', params: { date: targetWeekStartDate } })
      }
    />
  );
}
