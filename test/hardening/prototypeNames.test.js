import { createTestId, EARLY_TIMES } from '../support/factories.js';
import { createTestPlant } from '../support/plant.js';
import { callAs } from '../support/server.js';

const DATE = '2027-03-15';

it.each(['constructor', '__proto__'])(
  'imports, rosters and reports a person, department, skill and shift named %s',
  async (name) => {
    const plant = await createTestPlant();
    const callAsManager = (callableName, input) => callAs(plant.manager, callableName, input);
    const text = `Name,Department,Skills,${name}\n${name},${name},${name},${name}`;
    await callAsManager('importStaff', { siteId: plant.site.id, text });
    const departments = await plant.listDocuments('departments');
    const departmentId = departments.find((department) => department.name === name).id;
    await callAsManager('saveShift', {
      ...EARLY_TIMES,
      shiftId: createTestId(),
      name,
      departmentId,
      startDate: DATE,
      requiredCount: 1,
      requiredSkills: [name],
      status: 'published',
    });
    const selection = { departmentIds: [departmentId], fromDate: DATE, toDate: DATE };
    const { assignments } = await callAsManager('proposeAutoFill', selection);
    await callAsManager('applyAutoFill', { runId: createTestId(), assignments });

    const { rows } = await callAsManager('getReport', selection);

    expect(rows).toMatchObject([{ name, rosteredHours: 8 }]);
  },
);
