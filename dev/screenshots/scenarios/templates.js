import { createPresetRotation, createTeamCrew } from '@rotaline/domain';
import { capitalize } from 'es-toolkit';

const RUN_ID = 'packing-rotation';

function openPreview(app, fields) {
  const input = {
    runId: 'preview',
    templateId: 'fourOnFourOffDaysAndNights',
    departmentId: 'packing',
    fromDate: '2027-05-01',
    toDate: '2027-05-28',
    crews: [...'abcd'].map((letter) => ({ id: `packing-crew-${letter}` })).map(createTeamCrew),
    ...fields,
  };
  return app.navigate('TemplatePreview', { input });
}

export const scenarios = [
  {
    name: 'editor',
    member: 'manager',
    async run(app) {
      await app.navigate('Templates');
      await app.capture('list');
      await app.press('2 days, 2 nights, 4 off');
      await app.capture('editor');
      await app.press('Edit times');
      await app.capture('editor-shift');
      await app.press('Cancel');
      await app.press('Edit teams');
      await app.capture('editor-teams');
      await app.press('Done');
      await app.goBack();
      await app.press('New template');
      await app.capture('presets');
      await app.press('Build your own');
      await app.press('Save');
      await app.capture('editor-errors');
      await app.goBack();
      await app.navigate('TemplateEdit', { presetId: 'duPont' });
      await app.capture('editor-dupont');
      await app.scrollBy(2000);
      await app.capture('editor-dupont-chart');
    },
  },
  {
    name: 'apply',
    member: 'supervisor',
    async run(app) {
      await app.navigate('TemplateApply', { templateId: 'twoDaysTwoNights' });
      await app.capture('apply-split');
      await app.goBack();
      const templateId = 'fourOnFourOffDaysAndNights';
      await app.navigate('TemplateApply', { templateId, departmentId: 'packing' });
      await app.capture('apply');
      await app.press('Crew A');
      await app.capture('apply-crew');
      await app.press('Leave out');
      await app.scrollBy(2000);
      await app.capture('apply-options');
      await app.navigate('Teams');
      await app.capture('teams');
      await app.press('Crew A');
      await app.capture('teams-edit');
    },
  },
  {
    name: 'preview',
    member: 'supervisor',
    plant: 'own',
    async prepare({ callAs, supervisor }) {
      const template = {
        id: 'duPont',
        name: 'DuPont',
        ...createPresetRotation('duPont', capitalize),
      };
      await callAs(supervisor, 'saveTemplate', template);
      await callAs(supervisor, 'recordAbsence', {
        requestId: 'absence',
        memberId: 'zoe-hart',
        absenceKind: 'other',
        isAllDay: true,
        fromDate: '2027-05-03',
        toDate: '2027-05-09',
      });
    },
    async run(app) {
      await openPreview(app, { templateId: 'duPont', toDate: '2028-04-29' });
      await app.capture('preview-dupont');
      await app.press('Choose which to override, with a reason');
      await app.typeText('Reason to override', 'Opt-outs signed');
      await app.capture('preview-override');
      await app.press('Override');
      await app.capture('preview-overridden');
      await app.goBack();
      await app.press('Discard');
      await openPreview(app, { fromDate: '2027-04-12', toDate: '2027-04-25' });
      await app.capture('preview-existing');
      await app.goBack();
      await openPreview(app);
      await app.capture('preview');
      await app.stallCallable('applyTemplate');
      await app.press('Create 56 draft shifts');
      await app.capture('preview-saving');
    },
  },
  {
    name: 'runs',
    member: 'supervisor',
    plant: 'own',
    async run(app, { store }) {
      await app.navigate('Templates');
      await app.press('Runs');
      await app.capture('runs');
      await app.navigate('TemplateRun', { runId: RUN_ID });
      await app.capture('run');
      await app.press('Delete this run');
      await app.capture('run-delete');
      await app.press('Cancel');
      const interruption = {
        plannedShiftCount: 56,
        toDate: '2027-05-02',
        resumeDate: '2027-04-19',
      };
      await store.getCollection('templateRuns').doc(RUN_ID).update(interruption);
      await app.waitForText('Finish');
      await app.capture('run-unfinished');
      await app.goOffline();
      await app.capture('run-offline');
    },
  },
  {
    name: 'copy',
    member: 'supervisor',
    async run(app) {
      const departmentIds = ['assembly', 'packing'];
      await app.navigate('CopyWeek', { weekStartDate: '2027-03-29', departmentIds });
      await app.capture('copy-week');
      await app.press('Preview');
      await app.capture('copy-week-preview');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.navigate('Templates');
      await app.capture('list-empty');
      await app.press('Runs');
      await app.capture('runs-empty');
      await app.navigate('Teams');
      await app.capture('teams-empty');
    },
  },
  {
    name: 'states',
    member: 'supervisor',
    async run(app) {
      await app.failQueries('templates');
      await app.navigate('Templates');
      await app.capture('list-error');
      await app.stallCallable('previewTemplateRun');
      await openPreview(app);
      await app.capture('preview-loading');
    },
  },
];
