import { createTestId, NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { approveRequest, submitHoliday, submitRequest } from '../../support/requests.js';
import { callAs } from '../../support/server.js';

const TODAY = '2027-03-09';
const YESTERDAY = '2027-03-08';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function recordAbsence(fields) {
  return callAs(plant.supervisor, 'recordAbsence', {
    requestId: createTestId(),
    memberId: plant.worker.id,
    fromDate: TODAY,
    toDate: TODAY,
    ...fields,
  });
}

function addWorkerShift(fields) {
  return plant.addShift({ startDate: TODAY, members: [plant.worker], ...fields });
}

describe('recordAbsence', () => {
  it('stores an approved absence', async () => {
    await recordAbsence();

    expect(await plant.listDocuments('requests')).toMatchObject([
      {
        type: 'absence',
        status: 'approved',
        memberId: plant.worker.id,
        decidedBy: plant.supervisor.id,
      },
    ]);
  });

  it('stores an approved holiday, with no absenceKind, for type holiday', async () => {
    await recordAbsence({ type: 'holiday', absenceKind: 'sickness' });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { type: 'holiday', status: 'approved', absenceKind: null },
    ]);
  });

  it('returns the opened shifts that the caller can edit, earliest first', async () => {
    const laterShift = await addWorkerShift({ startDate: '2027-03-11' });
    await addWorkerShift({ startDate: '2027-03-10', departmentId: plant.packing.id });
    const shift = await addWorkerShift();

    expect(await recordAbsence({ toDate: '2027-03-11' })).toEqual({
      openShiftIds: [shift.id, laterShift.id],
    });
  });

  it('vacates a past shift without opening it', async () => {
    const shift = await addWorkerShift({ startDate: YESTERDAY });

    await recordAbsence({ fromDate: YESTERDAY, toDate: YESTERDAY });

    expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: false });
  });

  it('keeps someone who goes home mid-shift on that shift', async () => {
    const night = await addWorkerShift({ startDate: YESTERDAY, ...NIGHT_TIMES });

    await recordAbsence({ isAllDay: false, fromTime: '03:00', toTime: '06:00' });

    expect(await plant.findShift(night)).toEqual(night);
    expect(await plant.listDocuments('requests')).toMatchObject([
      { displacedShiftIds: [], shiftCount: 1 },
    ]);
  });

  it('answers a retry with the same shifts and writes nothing more', async () => {
    const shift = await addWorkerShift();
    const requestId = createTestId();
    await recordAbsence({ requestId });
    const entries = await plant.listDocuments('auditEntries');

    expect(await recordAbsence({ requestId })).toEqual({ openShiftIds: [shift.id] });
    expect(await plant.listDocuments('auditEntries')).toEqual(entries);
  });

  it('rejects a second absence on the same day', async () => {
    await recordAbsence();

    await expect(recordAbsence()).rejects.toMatchObject({ code: 'duplicateRequest' });
  });

  it('rejects a member of another department', async () => {
    const packer = await plant.addMember({ departmentIds: [plant.packing.id] });

    await expect(recordAbsence({ memberId: packer.id })).rejects.toMatchObject({
      code: 'requestForbidden',
    });
  });

  it('accepts a member of another department who is on a shift of the caller', async () => {
    const packer = await plant.addMember({ departmentIds: [plant.packing.id] });
    const shift = await addWorkerShift({ members: [packer] });

    expect(await recordAbsence({ memberId: packer.id })).toEqual({ openShiftIds: [shift.id] });
  });

  it('rejects the absence of the caller', async () => {
    await expect(recordAbsence({ memberId: plant.supervisor.id })).rejects.toMatchObject({
      code: 'ownRequest',
    });
  });
});

describe('the reason for an absence', () => {
  const CONFIDENTIAL_FIELDS = { absenceKind: 'sickness', reason: 'Migraine' };
  const CONFIDENTIAL_PATTERN = /sickness|migraine/i;

  it('is in no shift, notification or audit entry', async () => {
    await addWorkerShift();
    await recordAbsence(CONFIDENTIAL_FIELDS);
    const requestId = await submitRequest(plant.worker, {
      type: 'absence',
      fromDate: '2027-03-10',
      toDate: '2027-03-10',
      ...CONFIDENTIAL_FIELDS,
    });
    await approveRequest(plant.supervisor, requestId, { note: 'Sorry about the migraine' });
    await callAs(plant.worker, 'cancelRequest', { requestId });

    const documents = await Promise.all(
      ['shifts', 'notifications', 'auditEntries'].map(plant.listDocuments),
    );

    expect(JSON.stringify(documents)).not.toMatch(CONFIDENTIAL_PATTERN);
  });

  it('is not in what a colleague who looks for cover receives', async () => {
    const colleague = await plant.addMember({ name: 'Tom Reid' });
    const shift = await addWorkerShift({ members: [colleague] });
    await recordAbsence(CONFIDENTIAL_FIELDS);

    expect(await callAs(colleague, 'listCoverColleagues', { shiftId: shift.id })).toEqual({
      colleagues: [
        { id: plant.worker.id, name: 'Asha Patel', distinctName: 'Asha Patel', isEligible: false },
      ],
    });
  });

  it('is in neither the cover ranking nor the preview of another request', async () => {
    const shift = await addWorkerShift();
    await recordAbsence(CONFIDENTIAL_FIELDS);
    const requestId = await submitHoliday(await plant.addMember(), { fromDate: TODAY });

    const results = await Promise.all([
      callAs(plant.supervisor, 'listCoverCandidates', { shiftId: shift.id }),
      callAs(plant.supervisor, 'previewRequest', { requestId }),
    ]);

    expect(JSON.stringify(results)).not.toMatch(CONFIDENTIAL_PATTERN);
  });
});
