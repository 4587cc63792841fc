import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { findText, pressControl, renderApp, typeText, waitForTextRemoval } from '../../support/app';
import { createTestId, createTestMember } from '../../support/factories';
import { listMail, waitForMail } from '../../support/inbox';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';
import { stubCallableOnce } from '../../support/stubCallableOnce';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

async function renderStaffList(member = plant.manager) {
  const app = await renderApp({ member, route: 'Tabs', params: { screen: 'Staff' } });
  await findText(/^[\d,]+ (person|people)$/);
  return app;
}

function addInvitees(count) {
  const members = range(count).map((index) =>
    createTestMember({ orgId: plant.orgId, name: `Person ${index}`, status: 'invited' }),
  );
  return plant.addDocuments('members', members);
}

describe('the staff list', () => {
  it('searches without regard to case or accents', async () => {
    await plant.addMember({ name: 'Çağrı Öztürk' });
    await renderStaffList();

    await typeText('Search by name, job or number', 'OZTURK cag');

    await findText('1 of 4 people');
    expect(screen.getByText('Çağrı Öztürk')).toBeOnTheScreen();
  });

  it('shows "No matches" for a search without results', async () => {
    await renderStaffList();

    await typeText('Search by name, job or number', 'Zzz');

    expect(await findText('No matches')).toBeOnTheScreen();
  });

  it.each([
    ['Department', 'Packing'],
    ['Skill', 'Forklift'],
    ['Status', 'No e-mail'],
  ])('filters by %s', async (filterLabel, optionLabel) => {
    await callAs(plant.manager, 'addMember', {
      memberId: createTestId(),
      name: 'Tom Reid',
      departmentIds: [plant.packing.id],
      skillTags: ['Forklift'],
    });
    await renderStaffList();

    await pressControl(filterLabel);
    await pressControl(optionLabel);

    await findText('1 of 4 people');
    expect(screen.getByText('Tom Reid')).toBeOnTheScreen();
  });

  it('opens the profile of the namesake who is pressed', async () => {
    await plant.addMember({ name: 'Tom Reid', employeeNumber: '0042' });
    const namesake = await plant.addMember({ name: 'Tom Reid', employeeNumber: '0077' });
    const app = await renderStaffList();

    await pressControl('Tom Reid (0077)');

    expect((await app.waitForRoute('StaffProfile')).params).toEqual({ memberId: namesake.id });
  });

  it('mounts only the visible rows of 2,000', async () => {
    await addInvitees(1_997);

    await renderStaffList();

    await findText('2,000 people');
    expect(screen.getAllByText(/^Person \d+$/).length).toBeLessThan(50);
  });

  it('is read-only for a supervisor', async () => {
    await addInvitees(2);

    await renderStaffList(plant.supervisor);

    expect(await findText('Only managers can add or change staff.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add staff')).not.toBeOnTheScreen();
    expect(screen.queryByText('Invite all')).not.toBeOnTheScreen();
  });

  it('disables adding and inviting while offline', async () => {
    await addInvitees(2);
    const app = await renderStaffList();
    await findText('Invite all');

    app.services.network.setConnected(false);

    await waitForTextRemoval('Invite all');
    expect(screen.getByLabelText('Add staff')).toBeDisabled();
  });

  it('leads a manager who is the only member to the import', async () => {
    for (const { id } of [plant.supervisor, plant.worker])
      await plant.updateDocument('members', id, { status: 'removed' });
    await renderStaffList();

    await pressControl('Import a spreadsheet');

    expect(await findText('Choose a CSV file')).toBeOnTheScreen();
  });
});

describe('inviting everyone', () => {
  it('mails more people than one batch holds', async () => {
    const invitees = await addInvitees(21);
    await renderStaffList();

    await pressControl('Invite all');
    await pressControl('Send');

    await findText('21 invitations sent');
    expect((await waitForMail(invitees[20].email)).subject).toContain('invited you');
  });

  it('mails only the people who match the search', async () => {
    const [excludedInvitee] = await addInvitees(1);
    await plant.addMember({ name: 'Tom Reid', status: 'invited' });
    await renderStaffList();
    await typeText('Search by name, job or number', 'Tom');

    await pressControl('Invite');
    await pressControl('Send');

    await findText('1 invitation sent');
    expect(await listMail(excludedInvitee.email)).toEqual([]);
  });

  it('stops after a batch that fails entirely, and finishes on Retry', async () => {
    await addInvitees(21);
    await renderStaffList();
    stubCallableOnce('inviteMembers', { result: { sentCount: 0, failedCount: 20 } });
    await pressControl('Invite all');
    await pressControl('Send');
    await findText(/^21 invitations couldn’t be sent/);

    await pressControl('Retry');

    expect(await findText('21 invitations sent')).toBeOnTheScreen();
  });
});

describe('a supervisor’s list in a plant of many departments', () => {
  beforeEach(async () => {
    await plant.addDocuments(
      'departments',
      range(9).map((index) => ({ ...plant.packing, id: `line-${index}`, name: `Line ${index}` })),
    );
    await plant.addMember({ name: 'Tom Reid', departmentIds: [plant.packing.id] });
    await renderStaffList(plant.supervisor);
  });

  it('loads only their department', () => {
    expect(screen.getByText('2 people')).toBeOnTheScreen();
  });

  it('loads every member when the department filter is cleared', async () => {
    await pressControl('Department');
    await pressControl('All departments');

    expect(await findText('Tom Reid')).toBeOnTheScreen();
  });
});
