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
      await app.captureScreen('list');
      await app.pressControl('2 days, 2 nights, 4 off');
      await app.captureScreen('editor');
      await app.pressControl('Edit times');
      await app.captureScreen('editor-shift');
      await app.pressControl('Cancel');
      await app.pressControl('Edit teams');
      await app.captureScreen('editor-teams');
      await app.pressControl('Done');
      await app.goBack();
      await app.pressControl('New template');
      await app.captureScreen('presets');
      await app.pressControl('Build your own');
      await app.pressControl('Save');
      await app.captureScreen('editor-errors');
      await app.goBack();
      await app.navigate('TemplateEdit', { presetId: 'duPont' });
      await app.captureScreen('editor-dupont');
      await app.scrollBy(2000);
      await app.captureScreen('editor-dupont-chart');
    },
  },
  {
    name: 'apply',
    member: 'supervisor',
    async run(app) {
      await app.navigate('TemplateApply', { templateId: 'twoDaysTwoNights' });
      await app.captureScreen('apply-split');
      await app.goBack();
      const templateId = 'fourOnFourOffDaysAndNights';
      await app.navigate('TemplateApply', { templateId, departmentId: 'packing' });
      await app.captureScreen('apply');
      await app.pressControl('Crew A');
      await app.captureScreen('apply-crew');
      await app.pressControl('Leave out');
      await app.scrollBy(2000);
      await app.captureScreen('apply-options');
      await app.navigate('Teams');
      await app.captureScreen('teams');
      await app.pressControl('Crew A');
      await app.captureScreen('teams-edit');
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
      await app.captureScreen('preview-dupont');
      await app.pressControl('Choose which to override, with a reason');
      await app.typeText('Reason to override', 'Opt-outs signed');
      await app.captureScreen('preview-override');
      await app.pressControl('Override');
      await app.captureScreen('preview-overridden');
      await app.goBack();
      await app.pressControl('Discard');
      await openPreview(app, { fromDate: '2027-04-12', toDate: '2027-04-25' });
      await app.captureScreen('preview-existing');
      await app.goBack();
      await openPreview(app);
      await app.captureScreen('preview');
      await app.stallCallable('applyTemplate');
      await app.pressControl('Create 56 draft shifts');
      await app.captureScreen('preview-saving');
    },
  },
  {
    name: 'runs',
    member: 'supervisor',
    plant: 'own',
    async run(app, { store }) {
      await app.navigate('Templates');
      await app.pressControl('Runs');
      await app.captureScreen('runs');
      await app.navigate('TemplateRun', { runId: RUN_ID });
      await app.captureScreen('run');
      await app.pressControl('Delete this run');
      await app.captureScreen('run-delete');
      await app.pressControl('Cancel');
      const interruption = {
        plannedShiftCount: 56,
        toDate: '2027-05-02',
        resumeDate: '2027-04-19',
      };
      await store.getCollection('templateRuns').doc(RUN_ID).update(interruption);
      await app.waitForText('Create the remaining shifts');
      await app.captureScreen('run-unfinished');
      await app.goOffline();
      await app.captureScreen('run-offline');
    },
  },
  {
    name: 'end-run',
    member: 'supervisor',
    plant: 'own',
    async prepare({ callAs, supervisor }) {
      const range = { fromDate: '2027-04-05', toDate: '2027-04-11' };
      await callAs(supervisor, 'publishShifts', { departmentIds: ['packing'], ...range });
    },
    async run(app) {
      await app.navigate('TemplateRun', { runId: RUN_ID });
      await app.pressControl('End this run early');
      await app.captureScreen('run-end');
      await app.pressControl('End run');
      await app.waitForText('Run ended and 14 draft shifts deleted');
      await app.navigate('TemplateRun', { runId: RUN_ID });
      await app.captureScreen('run-ended');
    },
  },
  {
    name: 'copy',
    member: 'supervisor',
    async run(app) {
      const departmentIds = ['assembly', 'packing'];
      await app.navigate('CopyWeek', { weekStartDate: '2027-03-29', departmentIds });
      await app.captureScreen('copy-week');
      await app.pressControl('Preview');
      await app.captureScreen('copy-week-preview');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.navigate('Templates');
      await app.captureScreen('list-empty');
      await app.pressControl('Runs');
      await app.captureScreen('runs-empty');
      await app.navigate('Teams');
      await app.captureScreen('teams-empty');
    },
  },
  {
    name: 'states',
    member: 'supervisor',
    async run(app) {
      await app.failQueries('templates');
      await app.navigate('Templates');
      await app.captureScreen('list-error');
      await app.stallCallable('previewTemplateRun');
      await openPreview(app);
      await app.captureScreen('preview-loading');
    },
  },
];
