import { createTestPlant } from '../../support/plant.js';
import { addTwoDayHoliday, NEXT_TUESDAY, NEXT_WEDNESDAY } from '../../support/requests.js';
import { callAs } from '../../support/server.js';

const REMAINDER_ID = 'remainder';

let plant;
let shifts;
let requestId;

beforeEach(async () => {
  plant = await createTestPlant();
  ({ shifts, requestId } = await addTwoDayHoliday(plant));
});

function endLeave(returnDate = NEXT_WEDNESDAY) {
  return callAs(plant.supervisor, 'endLeaveEarly', {
    requestId,
    returnDate,
    remainderId: REMAINDER_ID,
  });
}

describe('endLeaveEarly', () => {
  it('keeps the days before returnDate approved, with their shifts', async () => {
    await endLeave();

    expect(await plant.findDocument('requests', requestId)).toMatchObject({
      status: 'approved',
      to: Date.parse(NEXT_WEDNESDAY),
      displacedShiftIds: [shifts[0].id],
      shiftCount: 1,
    });
  });

  it('stores the remaining days as a cancelled request', async () => {
    await endLeave();

    expect(await plant.findDocument('requests', REMAINDER_ID)).toMatchObject({
      status: 'cancelled',
      fromDate: NEXT_WEDNESDAY,
      displacedShiftIds: [shifts[1].id],
    });
  });

  it('audits the previous and the new toDate', async () => {
    await endLeave();

    expect(await plant.listDocuments('auditEntries')).toContainEqual(
      expect.objectContaining({
        before: { toDate: NEXT_WEDNESDAY },
        after: { toDate: NEXT_TUESDAY },
      }),
    );
  });

  it('accepts a retry', async () => {
    await endLeave();
    await endLeave();

    expect(await plant.listDocuments('requests')).toHaveLength(2);
  });

  it.each([NEXT_TUESDAY, '2027-03-18'])(
    'rejects returnDate %s, which leaves one part empty',
    async (returnDate) => {
      await expect(endLeave(returnDate)).rejects.toMatchObject({ code: 'invalidReturnDate' });
    },
  );

  it('rejects leave that is not approved', async () => {
    await callAs(plant.worker, 'cancelRequest', { requestId });

    await expect(endLeave()).rejects.toMatchObject({ code: 'requestNotCancellable' });
  });
});
