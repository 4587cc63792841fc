import { fireEvent, screen } from '@testing-library/react-native';

import { findLabel, findText, pressControl, renderApp } from '../../support/app';
import { createTestLeave } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { submitOffer } from '../../support/requests';
import { callAs } from '../../support/server';

let plant;

function openAutoFill(member = plant.supervisor) {
  const params = {
    departmentIds: [plant.assembly.id],
    fromDate: '2027-03-08',
    toDate: '2027-03-14',
  };
  return renderApp({ member, route: 'AutoFill', params });
}

async function getMemberIds(shift) {
  return (await plant.findShift(shift)).memberIds;
}

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('the preview', () => {
  it('says when there is nothing to fill', async () => {
    await openAutoFill();

    expect(await findText('Nothing to fill')).toBeOnTheScreen();
  });

  it('states why a position cannot be filled', async () => {
    await plant.addShifts([{}, { startDate: '2027-03-12', requiredSkills: ['Forklift'] }]);
    await openAutoFill();

    await pressControl('Can’t fill (1)');

    expect(await findText('1 doesn’t have Forklift')).toBeOnTheScreen();
  });

  it('withdraws a suggestion that adds overtime when No overtime is selected', async () => {
    await plant.updateDocument('constraints', 'current', { overtimeAfterHoursWeek: 5 });
    await plant.addShift();
    await openAutoFill();
    await findText('+3 h overtime');

    fireEvent(await findLabel('No overtime'), 'valueChange', true);

    expect(await findText('1 would go into overtime')).toBeOnTheScreen();
  });

  it('proposes again for other dates', async () => {
    await plant.addShift({ startDate: '2027-04-20' });
    await openAutoFill();

    await pressControl('Dates');
    await pressControl('Next 8 weeks');

    expect(await findText('Tue 20 April · 06:00–14:00')).toBeOnTheScreen();
  });

  it('proposes again for other departments', async () => {
    await plant.addShift({ departmentId: plant.packing.id });
    await openAutoFill(plant.manager);

    await pressControl('Departments');
    await pressControl('Packing');
    await pressControl('Done');

    expect(await findText('There is nobody else in this department')).toBeOnTheScreen();
  });

  it('warns that filling an open shift closes its offer', async () => {
    const shift = await plant.addShift({ isOpen: true });
    await submitOffer(plant.worker, shift);

    await openAutoFill();

    expect(await findText(/^Someone has offered to take this shift/)).toBeOnTheScreen();
  });

  it('distinguishes namesakes', async () => {
    await plant.addMember({ name: 'Asha Patel', employeeNumber: '4411' });
    await plant.addShift({ requiredCount: 2 });

    await openAutoFill();

    expect(await findLabel('Asha Patel (4411)')).toBeChecked();
  });
});

describe('applying', () => {
  it('assigns every suggestion except a dropped one', async () => {
    const ben = await plant.addMember({ name: 'Ben Okafor' });
    const shift = await plant.addShift({ requiredCount: 2 });
    await openAutoFill();

    await pressControl('Asha Patel');
    await pressControl('Fill 1 place');

    await findText('Filled 1 place.');
    expect(await getMemberIds(shift)).toEqual([ben.id]);
  });

  it('reports a suggestion that no longer fits', async () => {
    await plant.addShifts([{}, { startDate: '2027-03-12' }]);
    await openAutoFill();
    await findText('Fill 2 places');
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-12' }),
    );

    await pressControl('Fill 2 places');

    expect(
      await findText('Filled 1 place. 1 was skipped because the roster changed.'),
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await plant.addShift();
    const app = await openAutoFill();
    await findText('Fill 1 place');

    app.services.network.setConnected(false);

    await findText(/^Offline/);
    expect(screen.getByRole('button', { name: 'Fill 1 place' })).toBeDisabled();
  });
});

describe('undoing', () => {
  it('works from the snackbar after the screen has closed', async () => {
    const shift = await plant.addShift();
    await openAutoFill();
    await pressControl('Fill 1 place');
    await findText('Filled 1 place.');

    await pressControl('Undo');

    await findText('Auto-fill undone on 1 shift.');
    expect(await getMemberIds(shift)).toEqual([]);
  });

  it('proposes the position again after an undo on a later visit', async () => {
    const shift = await plant.addShift();
    const assignments = [{ shiftId: shift.id, memberId: plant.worker.id }];
    await callAs(plant.supervisor, 'applyAutoFill', { runId: 'run', assignments });
    await openAutoFill();
    await findText('Nothing to fill');

    await pressControl('Undo');
    await pressControl('Undo auto-fill');

    expect(await findText('Fill 1 place')).toBeOnTheScreen();
  });
});
