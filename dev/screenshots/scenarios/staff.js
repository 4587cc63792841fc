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
    app.press('Choose a CSV file'),
  ]);
  await fileChooser.setFiles({ name: 'staff-march.csv', mimeType: 'text/csv', buffer });
}

export const scenarios = [
  {
    name: 'list',
    member: 'manager',
    async run(app) {
      await app.openTab('Staff');
      await app.capture('list');
      await app.press('Invite all');
      await app.capture('list-invite-all');
      await app.press('Cancel');
      await app.press('Skill');
      await app.press('First aid');
      await app.capture('list-filtered');
      await app.typeText('Search by name, job or number', 'Zebedee');
      await app.waitForText('No matches');
      await app.capture('list-no-matches');
      await app.press('Add staff');
      await app.capture('list-add');
    },
  },
  {
    name: 'list-empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.openTab('Staff');
      await app.capture('list-empty');
      await app.goOffline();
      await app.capture('list-offline');
    },
  },
  {
    name: 'list-loading',
    member: 'supervisor',
    async run(app) {
      await app.stallQueries();
      await app.openTab('Staff');
      await app.capture('list-loading');
    },
  },
  {
    name: 'profile',
    member: 'manager',
    async run(app) {
      await app.navigate('StaffProfile', { memberId: 'bartek-wojcik' });
      await app.capture('profile-expired');
      await app.goBack();
      await app.navigate('StaffProfile', { memberId: 'alexandra-featherstonehaugh-cholmondeley' });
      await app.capture('profile-long-name');
      await app.goBack();
      await app.navigate('StaffProfile', { memberId: 'rosa-jimenez' });
      await app.scrollBy(2_000);
      await app.capture('profile-availability');
      await app.goBack();
      await app.navigate('StaffProfile', { memberId: 'tom-reid' });
      await app.press('Remove from organisation');
      await app.capture('profile-remove');
    },
  },
  {
    name: 'profile-own',
    member: 'worker',
    async run(app, demo) {
      await app.navigate('StaffProfile', { memberId: demo.worker.id });
      await app.capture('profile-own');
    },
  },
  {
    name: 'form',
    member: 'manager',
    async run(app) {
      await app.navigate('StaffEdit', { memberId: 'asha-patel' });
      await app.capture('form-profile');
      await app.scrollBy(2_000);
      await app.capture('form-profile-end');
      await app.goBack();
      await app.navigate('StaffAvailability', { memberId: 'rosa-jimenez' });
      await app.capture('form-availability');
      await app.goBack();
      await app.navigate('Invite');
      await app.capture('form-invite');
      const email = 'freya@northfield.example';
      await app.failCallable('sendInvite', { code: 'inviteMailFailed', email });
      await app.typeText('E-mail address', email);
      await app.press('Send invitation');
      await app.capture('form-invite-failed');
    },
  },
  {
    name: 'import',
    member: 'manager',
    async run(app) {
      await app.navigate('StaffImport');
      await app.capture('import');
      await pickFile(app, Buffer.from(STAFF_CSV, 'latin1'));
      await app.capture('import-encoding');
      await pickFile(app, Buffer.from('Tom Reid,Packing'));
      await app.capture('import-refused');
      await app.press('Start again');
      await pickFile(app, Buffer.from(STAFF_CSV));
      await app.capture('import-preview');
      await app.scrollBy(2_000);
      await app.capture('import-preview-end');
    },
  },
];
