import { createPresetRotation, resizePattern } from '@rotaline/domain';
import { t } from 'i18next';

export function createPresetTemplate(presetId) {
  return {
    name: t(`templates.presets.names.${presetId}`),
    ...createPresetRotation(presetId, (kind) => t(`shifts.kinds.${kind}`)),
  };
}

export function createBlankTemplate() {
  return { name: '', cycleDays: 7, pattern: resizePattern([], 7), teamOffsets: [0] };
}
