import { screen, within } from '@testing-library/react-native';

import {
  findLabel,
  findText,
  pickTime,
  pressControl,
  renderApp,
  typeText,
} from '../../support/app';
import { FROZEN_NOW } from '../../support/emulators';
import { createTestEmail } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';
import { stubCallableOnce } from '../../support/stubCallableOnce';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function renderForm(route, member) {
  return renderApp({ member: plant.manager, route, params: member && { memberId: member.id } });
}

describe('the profile form', () => {
  it('adds a person with every field and no address', async () => {
    await callAs(plant.manager, 'updateMember', {
      memberId: plant.worker.id,
      skillTags: ['Forklift'],
    });
    await renderForm('StaffEdit');

    await typeText('Name', 'Tom Reid');
    await typeText('Job title', 'Welder');
    await typeText('Employee number', '0042');
    await typeText('Phone', '07700 900123');
    await typeText('Contract hours', '37,5');
    for (const label of ['Departments', 'Packing', 'Done', 'Add Forklift', 'Supervisor', 'Save'])
      await pressControl(label);

    await findText('Tom Reid added');
    expect(await plant.listDocuments('members')).toContainEqual(
      expect.objectContaining({
        name: 'Tom Reid',
        jobTitle: 'Welder',
        employeeNumber: '0042',
        phone: '07700 900123',
        email: null,
        contractHoursWeek: 37.5,
        departmentIds: [plant.packing.id],
        skillTags: ['Forklift'],
        appRole: 'supervisor',
      }),
    );
  });

  it('names each invalid field', async () => {
    await renderForm('StaffEdit');
    await typeText('Phone', 'ask Nina');
    await typeText('E-mail address', 'tom');
    await typeText('Contract hours', '169');

    await pressControl('Save');

    for (const message of [
      'Name is required.',
      /^Phone must be/,
      /^E-mail address must/,
      'Contract hours must be at most 168.',
    ]) {
      expect(await findText(message)).toBeOnTheScreen();
    }
  });

  it('shows who has a duplicate address, and keeps the input', async () => {
    await renderForm('StaffEdit');
    await typeText('Name', 'Tom Reid');
    await typeText('E-mail address', plant.worker.email);

    await pressControl('Save');

    await findText('Asha Patel already has this e-mail address.');
    expect(screen.getByDisplayValue('Tom Reid')).toBeOnTheScreen();
  });

  it('keeps a concurrent change to another field', async () => {
    await renderForm('StaffEdit', plant.worker);
    await typeText('Job title', 'Welder');
    await plant.updateDocument('members', plant.worker.id, { appRole: 'supervisor' });

    await pressControl('Save');

    await findText('Profile saved');
    expect(await plant.findDocument('members', plant.worker.id)).toMatchObject({
      jobTitle: 'Welder',
      appRole: 'supervisor',
    });
  });

  it('disables the address of a member who has signed in', async () => {
    await renderForm('StaffEdit', plant.worker);

    expect(await findLabel('E-mail address')).toBeDisabled();
  });

  it('asks before a manager gives up their own role', async () => {
    await renderForm('StaffEdit', plant.manager);
    await pressControl('Worker');

    await pressControl('Save');

    expect(await findText('Stop being a manager?')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await renderForm('StaffEdit', plant.worker);
    await typeText('Job title', 'Welder');

    await pressControl('Back');

    expect(await findText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the availability form', () => {
  function selectMode(weekday, label) {
    return pressControl(label, {
      scope: within(screen.getByTestId(`availability-day-${weekday}`)),
    });
  }

  it('copies the times of Monday to the other weekdays', async () => {
    await renderForm('StaffProfile', plant.worker);
    await pressControl('Change');
    await findText('Monday');
    await selectMode(0, 'Only');
    await pickTime('Until', '18:00');
    await selectMode(6, 'Off');

    await pressControl('Copy to Tue–Fri');
    await pressControl('Save');

    await findText('Not available');
    expect(screen.getAllByText('Only 06:00–18:00')).toHaveLength(5);
  });

  it('rejects equal times', async () => {
    await renderForm('StaffAvailability', plant.worker);
    await findText('Monday');
    await selectMode(0, 'Except');
    await pickTime('Until', '06:00');

    await pressControl('Save');

    expect(await findText('The two times can’t be the same.')).toBeOnTheScreen();
  });
});

describe('the invite form', () => {
  it('rejects the address of an active member', async () => {
    await renderForm('Invite');
    await typeText('E-mail address', plant.worker.email);

    await pressControl('Send invitation');

    expect(await findText('Asha Patel has already joined with this address.')).toBeOnTheScreen();
  });

  it('keeps the role and departments of a listed person', async () => {
    const member = await plant.addMember({
      name: 'Tom Reid',
      status: 'invited',
      appRole: 'supervisor',
    });
    await renderForm('Invite');
    await typeText('E-mail address', member.email);
    await findText(/^Tom Reid is already on the staff list/);

    await pressControl('Send invitation');

    await findText(`Invitation sent to ${member.email}`);
    expect(await plant.findDocument('members', member.id)).toEqual({
      ...member,
      invitedAt: FROZEN_NOW,
    });
  });

  it('reports a failed mail, and sends it on the next attempt', async () => {
    const email = createTestEmail();
    await renderForm('Invite');
    await typeText('E-mail address', email);
    stubCallableOnce('sendInvite', {
      error: { status: 'FAILED_PRECONDITION', details: { code: 'inviteMailFailed', email } },
    });
    await pressControl('Send invitation');
    await findText(/couldn’t be sent/);

    await pressControl('Send invitation');

    expect(await findText(`Invitation sent to ${email}`)).toBeOnTheScreen();
  });
});
