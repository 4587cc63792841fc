import { screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { Linking } from 'react-native';

import { findText, pressControl, renderApp } from '../../support/app';
import { FROZEN_NOW } from '../../support/emulators';
import { waitForMail } from '../../support/inbox';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function renderProfile({ id }, viewer = plant.manager) {
  return renderApp({ member: viewer, route: 'StaffProfile', params: { memberId: id } });
}

describe('the staff profile', () => {
  it('shows a worker their own details, shifts and availability, read-only', async () => {
    const member = await plant.addMember({
      jobTitle: 'Welder',
      employeeNumber: '0042',
      skillTags: ['Forklift'],
      contractHoursWeek: 37.5,
    });
    await plant.addShift({ members: [member] });
    await plant.addDocument('availability', {
      memberId: member.id,
      weekday: 0,
      startTime: '18:00',
      endTime: '22:00',
      available: false,
    });

    await renderProfile(member, member);

    for (const text of [
      'Welder',
      '0042',
      'Forklift',
      '37.5 hours a week',
      'Early · Assembly',
      'Not 18:00–22:00',
    ]) {
      expect(await findText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByLabelText('Edit profile')).not.toBeOnTheScreen();
  });

  it('does not show a worker the profile of a colleague', async () => {
    await renderProfile(plant.supervisor, plant.worker);

    expect(await findText('Profile not available')).toBeOnTheScreen();
  });

  it.each([
    ['Call', 'tel:+441134960000,12'],
    ['E-mail', 'mailto:tom@example.com'],
  ])('opens %s as %s', async (label, expectedUrl) => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await renderProfile(
      await plant.addMember({ phone: '+44 (0)113 496 0000 ext. 12', email: 'tom@example.com' }),
    );

    await pressControl(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('lists the changes to the member in the audit log', async () => {
    const { id: memberId } = await plant.addMember({ name: 'Tom Reid', status: 'invited' });
    await plant.addShift({ members: [{ id: memberId, name: 'Tom Reid' }] });
    await callAs(plant.manager, 'updateMember', { memberId, appRole: 'supervisor' });
    for (const functionName of ['resendInvite', 'withdrawInvite', 'removeMember']) {
      await callAs(plant.manager, functionName, { memberId });
    }
    await renderProfile({ id: memberId });

    await pressControl('History of changes');

    for (const text of [
      'App role Worker → Supervisor',
      'Invited Tom Reid',
      'Withdrew an invitation',
      'Removed a person',
      'Opened 1 shift after removing Tom Reid',
    ]) {
      expect(await findText(text)).toBeOnTheScreen();
    }
  });

  it('shows the number when the device cannot dial', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles tel:'));
    await renderProfile(await plant.addMember({ phone: '07700 900123' }));

    await pressControl('Call');

    expect(
      await findText('This device can’t make calls. The number is 07700 900123.'),
    ).toBeOnTheScreen();
  });
});

describe('the invitation on a profile', () => {
  it('re-sends an expired invitation', async () => {
    const member = await plant.addMember({
      status: 'invited',
      invitedAt: FROZEN_NOW - millisecondsInWeek,
    });
    await renderProfile(member);
    await findText('Invitation expired');

    await pressControl('Send again');

    await findText(/The invitation expires on Tue 16 March/);
    expect((await waitForMail(member.email)).subject).toContain('invited you');
  });

  it('withdraws an invitation after a confirmation', async () => {
    await renderProfile(await plant.addMember({ status: 'invited', invitedAt: FROZEN_NOW }));
    await pressControl('Withdraw');
    await findText('Withdraw the invitation?');

    await pressControl('Withdraw');

    expect(await findText('Not invited')).toBeOnTheScreen();
  });
});

describe('removing a member', () => {
  it('states the number of future shifts, and opens them on confirmation', async () => {
    const members = [plant.worker];
    const [shift] = await plant.addShifts([{ members }, { members, startDate: '2027-03-11' }]);
    await renderProfile(plant.worker);
    await pressControl('Remove from organisation');
    await findText('2 future shifts will become open.');

    await pressControl('Remove');

    await findText('Asha Patel removed. 2 shifts are now open.');
    expect(await plant.findShift(shift)).toMatchObject({ isOpen: true, memberIds: [] });
  });

  it('leads to Auto-fill for the opened shifts of the first 8 weeks', async () => {
    await plant.addMember({ name: 'Tom Reid' });
    await plant.addShifts(
      ['2027-03-10', '2027-05-04', '2027-05-05'].map((startDate) => ({
        startDate,
        members: [plant.worker],
      })),
    );
    await renderProfile(plant.worker);
    await pressControl('Remove from organisation');
    await pressControl('Remove');

    await pressControl('Find cover');
    await pressControl('Auto-fill empty places');

    expect(await findText('Fill 2 places')).toBeOnTheScreen();
  });

  it('offers to finish an interrupted removal', async () => {
    await plant.addShift({ members: [plant.worker] });
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });
    await renderProfile(plant.worker);

    await pressControl('Remove from organisation');

    expect(await findText('1 future shift will become open.')).toBeOnTheScreen();
  });

  it('explains that the last manager cannot be removed', async () => {
    await renderProfile(plant.manager);

    await pressControl('Remove from organisation');

    await findText(/^Paul Grant is the only manager/);
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });
});
