import { CopyWeekScreen } from './apply/CopyWeekScreen';
import { TemplateApplyScreen } from './apply/TemplateApplyScreen';
import { TemplateEditScreen } from './editor/TemplateEditScreen';
import { TemplatePresetsScreen } from './list/TemplatePresetsScreen';
import { TemplatesScreen } from './list/TemplatesScreen';
import { CopyWeekPreviewScreen } from './preview/CopyWeekPreviewScreen';
import { TemplatePreviewScreen } from './preview/TemplatePreviewScreen';
import { TemplateRunScreen } from './runs/TemplateRunScreen';
import { TeamsScreen } from './teams/TeamsScreen';

const minimumRole = 'supervisor';

export const templateRoutes = [
  { name: 'Templates', component: TemplatesScreen, minimumRole },
  { name: 'TemplatePresets', component: TemplatePresetsScreen, minimumRole },
  { name: 'TemplateEdit', component: TemplateEditScreen, minimumRole },
  { name: 'TemplateApply', component: TemplateApplyScreen, minimumRole },
  { name: 'TemplatePreview', component: TemplatePreviewScreen, minimumRole },
  { name: 'TemplateRun', component: TemplateRunScreen, minimumRole },
  { name: 'Teams', component: TeamsScreen, minimumRole },
  { name: 'CopyWeek', component: CopyWeekScreen, minimumRole },
  { name: 'CopyWeekPreview', component: CopyWeekPreviewScreen, minimumRole },
];
