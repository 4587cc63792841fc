const ACTION_ICONS = {
  assign: { icon: 'account-plus', tone: 'info' },
  unassign: { icon: 'account-minus', tone: 'warning' },
  approve: { icon: 'check', tone: 'success' },
  decline: { icon: 'close', tone: 'neutral' },
  delete: { icon: 'delete-outline', tone: 'warning' },
};

const ENTITY_ICONS = {
  closure: { icon: 'calendar-remove', tone: 'warning' },
  constraints: { icon: 'scale-balance', tone: 'neutral' },
  department: { icon: 'factory', tone: 'neutral' },
  member: { icon: 'account', tone: 'early' },
  organisation: { icon: 'domain', tone: 'neutral' },
  request: { icon: 'inbox', tone: 'early' },
  site: { icon: 'map-marker', tone: 'neutral' },
  team: { icon: 'account-group', tone: 'late' },
  template: { icon: 'repeat', tone: 'late' },
  templateRun: { icon: 'repeat', tone: 'late' },
};

/** Returns the `{ icon, tone }` of an audit entry. */
export function getAuditIcon({ entity, action, before, after, overrideReason }) {
  if (overrideReason) return { icon: 'alert', tone: 'danger' };
  if (before?.status === 'draft' && after?.status === 'published')
    return { icon: 'send', tone: 'success' };
  const defaultIcon = action === 'create' ? 'calendar-plus' : 'pencil';
  return ACTION_ICONS[action] ?? ENTITY_ICONS[entity] ?? { icon: defaultIcon, tone: 'info' };
}
