import { listShiftTypes } from '@rotaline/domain';
import { isEqual } from 'es-toolkit';

import { recordAuditEntry, runTransaction } from '../core/index.js';

function getAuditFields({ name, cycleDays, pattern, teamOffsets }) {
  const shiftTypes = listShiftTypes(pattern);
  return {
    name,
    cycleDays,
    pattern: pattern.map((entry) => (entry.off ? '–' : entry.name)),
    shiftTimes: shiftTypes.map((type) => `${type.name} ${type.start}–${type.end}`),
    shiftBreaks: shiftTypes.map((type) => `${type.name} ${type.breakMinutes}`),
    teamOffsets: teamOffsets.map((offset) => offset + 1),
  };
}

/** Creates or replaces a template. The shifts of its earlier runs do not change. */
export function saveTemplate(callContext, input) {
  return runTransaction(callContext, async (context) => {
    const { store, orgId } = context;
    const before = await store.findDocument('templates', input.id);
    const after = { ...input, orgId };
    if (isEqual(before, after)) return;
    store.setDocument('templates', after);
    recordAuditEntry(context, {
      entity: 'template',
      entityId: after.id,
      action: before ? 'update' : 'create',
      eventName: before ? 'templateUpdated' : 'templateCreated',
      messageParams: { templateName: after.name },
      before: before && getAuditFields(before),
      after: getAuditFields(after),
    });
  });
}

/** Deletes a template. Its runs and their shifts stay. */
export function deleteTemplate(callContext, { templateId }) {
  return runTransaction(callContext, async (context) => {
    const { store } = context;
    const template = await store.findDocument('templates', templateId);
    if (!template) return;
    store.deleteDocument('templates', templateId);
    recordAuditEntry(context, {
      entity: 'template',
      entityId: templateId,
      action: 'delete',
      eventName: 'templateDeleted',
      messageParams: { templateName: template.name },
      before: getAuditFields(template),
    });
  });
}
