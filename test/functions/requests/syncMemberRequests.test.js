import { runTransaction } from '../../../functions/core/index.js';
import { syncMemberRequests } from '../../../functions/requests/syncMemberRequests.js';
import { createTestPlant } from '../../support/plant.js';
import {
  listNotificationTypes,
  NEXT_TUESDAY,
  submitCover,
  submitHoliday,
} from '../../support/requests.js';

let plant;
let shift;

beforeEach(async () => {
  plant = await createTestPlant();
  shift = await plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker] });
  await submitHoliday(plant.worker);
});

describe('syncMemberRequests', () => {
  function changeMembers(members, fields) {
    const changes = members.map((before) => ({ before, after: { ...before, ...fields } }));
    return runTransaction(plant.context, (context) => syncMemberRequests(context, changes));
  }

  it('copies both new names to a cover request', async () => {
    const colleague = await plant.addMember();
    const coverRequestId = await submitCover(plant.worker, shift, { colleague });

    await changeMembers([plant.worker, colleague], { name: 'Sam Rao' });

    expect(await plant.findDocument('requests', coverRequestId)).toMatchObject({
      memberName: 'Sam Rao',
      coverMemberName: 'Sam Rao',
    });
  });

  it('copies a new name and new departments to pending leave', async () => {
    await changeMembers([plant.worker], { name: 'Asha Rao', departmentIds: [plant.packing.id] });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { memberName: 'Asha Rao', departmentIds: [plant.packing.id] },
    ]);
  });

  it('cancels the pending requests of a removed member', async () => {
    await changeMembers([plant.worker], { status: 'removed' });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { status: 'cancelled', closeCause: 'memberRemoved' },
    ]);
  });

  it('notifies a requester whose named colleague is removed', async () => {
    const colleague = await plant.addMember();
    await submitCover(plant.worker, shift, { colleague });

    await changeMembers([colleague], { status: 'removed' });

    expect(await listNotificationTypes(plant, plant.worker)).toEqual(['requestCancelled']);
  });
});
