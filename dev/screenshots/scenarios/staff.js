const STAFF_CSV = `Northfield staff list
Payroll no;First name;Surname;Job title;Department;Hours;App role;Work email;Start date
2001;José;Núñez;Paint sprayer;Paint shop;37,5;Worker;jose@northfield.example;01/03/2027
2002;Freya;Lund;Line leader;Paint shop;40;Supervisor;;01/03/2027
2003;Tom;Reid;Packer;Packing;40;Worker;;08/03/2027
2004;Will;Naylor;Packer;Packing;full time;Worker;;08/03/2027
;Asha;Patel;Senior assembler;Assembly;37,5;Supervisor;asha.patel@northfield.example;04/05/2021`;

async function pickFile(app, buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl('Choose a CSV file'),
  ]);
  await fileChooser.setFiles({ name: 'staff-march.csv', mimeType: 'text/csv', buffer });
}

export const scenarios = [
  {
    name: 'list',
    member: 'manager',
    async run(app) {
      await app.openTab('Staff');
      await app.captureScreen('list');
      await app.pressControl('Invite all');
      await app.captureScreen('list-invite-all');
      await app.pressControl('Cancel');
      await app.pressControl('Skill');
      await app.pressControl('First aid');
      await app.captureScreen('list-filtered');
      await app.typeText('Search by name, job or number', 'Zebedee');
      await app.waitForText('No matches');
      await app.captureScreen('list-no-matches');
      await app.pressControl('Add staff');
      await app.captureScreen('list-add');
    },
  },
  {
    name: 'list-empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.openTab('Staff');
      await app.captureScreen('list-empty');
      await app.goOffline();
      await app.captureScreen('list-offline');
    },
  },
  {
    name: 'list-loading',
    member: 'supervisor',
    async run(app) {
      await app.stallQueries();
      await app.openTab('Staff');
      await app.captureScreen('list-loading');
    },
  },
  {
    name: 'profile',
    member: 'manager',
    async run(app) {
      await app.navigate('StaffProfile', { memberId: 'bartek-wojcik' });
      await app.captureScreen('profile-expired');
      await app.goBack();
      await app.navigate('StaffProfile', { memberId: 'alexandra-featherstonehaugh-cholmondeley' });
      await app.captureScreen('profile-long-name');
      await app.goBack();
      await app.navigate('StaffProfile', { memberId: 'rosa-jimenez' });
      await app.scrollBy(2_000);
      await app.captureScreen('profile-availability');
      await app.goBack();
      await app.navigate('StaffProfile', { memberId: 'tom-reid' });
      await app.pressControl('Remove from organisation');
      await app.captureScreen('profile-remove');
    },
  },
  {
    name: 'profile-own',
    member: 'worker',
    async run(app, demo) {
      await app.navigate('StaffProfile', { memberId: demo.worker.id });
      await app.captureScreen('profile-own');
    },
  },
  {
    name: 'form',
    member: 'manager',
    async run(app) {
      await app.navigate('StaffEdit', { memberId: 'asha-patel' });
      await app.captureScreen('form-profile');
      await app.scrollBy(2_000);
      await app.captureScreen('form-profile-end');
      await app.goBack();
      await app.navigate('StaffAvailability', { memberId: 'rosa-jimenez' });
      await app.captureScreen('form-availability');
      await app.goBack();
      await app.navigate('Invite');
      await app.captureScreen('form-invite');
      const email = 'freya@northfield.example';
      await app.failCallable('sendInvite', { code: 'inviteMailFailed', email });
      await app.typeText('E-mail address', email);
      await app.pressControl('Send invitation');
      await app.captureScreen('form-invite-failed');
    },
  },
  {
    name: 'import',
    member: 'manager',
    async run(app) {
      await app.navigate('StaffImport');
      await app.captureScreen('import');
      await pickFile(app, Buffer.from(STAFF_CSV, 'latin1'));
      await app.captureScreen('import-encoding');
      await pickFile(app, Buffer.from('Tom Reid,Packing'));
      await app.captureScreen('import-refused');
      await app.pressControl('Start again');
      await pickFile(app, Buffer.from(STAFF_CSV));
      await app.captureScreen('import-preview');
      await app.scrollBy(2_000);
      await app.captureScreen('import-preview-end');
    },
  },
];
