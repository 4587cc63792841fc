import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import {
  createRotationPlant,
  createTestTemplate,
  previewAndApply,
} from '../../support/templates.js';

describe('saveTemplate', () => {
  it('stores one template and one audit entry when called twice', async () => {
    const plant = await createTestPlant();
    const template = createTestTemplate();
    await callAs(plant.supervisor, 'saveTemplate', template);
    await callAs(plant.supervisor, 'saveTemplate', template);
    expect(await plant.listDocuments('templates')).toEqual([{ ...template, orgId: plant.orgId }]);
    expect(await plant.listDocuments('auditEntries')).toMatchObject([{ action: 'create' }]);
  });

  it('audits a change with the start days before and after', async () => {
    const { plant, template } = await createRotationPlant();
    await callAs(plant.supervisor, 'saveTemplate', { ...template, teamOffsets: [0, 3] });
    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { action: 'update', before: { teamOffsets: [1, 5] }, after: { teamOffsets: [1, 4] } },
    ]);
  });

  it('rejects a worker', async () => {
    const plant = await createTestPlant();
    const call = callAs(plant.worker, 'saveTemplate', createTestTemplate());
    await expect(call).rejects.toMatchObject({ code: 'roleForbidden' });
  });
});

describe('deleteTemplate', () => {
  it('deletes the template and keeps the shifts of its runs', async () => {
    const { plant, template, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    await callAs(plant.supervisor, 'deleteTemplate', { templateId: template.id });
    expect(await plant.listDocuments('templates')).toEqual([]);
    expect(await plant.listDocuments('shifts')).toHaveLength(28);
  });
});
