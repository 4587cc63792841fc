import {
  applyTemplateSchema,
  copyWeekSchema,
  previewTemplateRunSchema,
  previewWeekCopySchema,
  saveTeamsSchema,
  teamReferenceSchema,
  templateReferenceSchema,
  templateRunReferenceSchema,
  templateSchema,
} from '@rotaline/domain';

import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { applyTemplate, previewTemplateRun } from './applyTemplate.js';
import { copyWeek, previewWeekCopy } from './copyWeek.js';
import { deleteTeam, saveTeams } from './teams.js';
import { deleteTemplateRun, summariseTemplateRun } from './templateRuns.js';
import { deleteTemplate, saveTemplate } from './templates.js';

const access = 'supervisor';
const runtimeOptions = BULK_RUNTIME_OPTIONS;

export const templateCallables = {
  saveTeams: { access, schema: saveTeamsSchema, handler: saveTeams },
  deleteTeam: { access, schema: teamReferenceSchema, handler: deleteTeam },
  saveTemplate: { access, schema: templateSchema, handler: saveTemplate },
  deleteTemplate: { access, schema: templateReferenceSchema, handler: deleteTemplate },
  previewTemplateRun: {
    access,
    schema: previewTemplateRunSchema,
    handler: previewTemplateRun,
    runtimeOptions,
  },
  applyTemplate: { access, schema: applyTemplateSchema, handler: applyTemplate, runtimeOptions },
  summariseTemplateRun: {
    access,
    schema: templateRunReferenceSchema,
    handler: summariseTemplateRun,
    runtimeOptions,
  },
  deleteTemplateRun: {
    access,
    schema: templateRunReferenceSchema,
    handler: deleteTemplateRun,
    runtimeOptions,
  },
  previewWeekCopy: {
    access,
    schema: previewWeekCopySchema,
    handler: previewWeekCopy,
    runtimeOptions,
  },
  copyWeek: { access, schema: copyWeekSchema, handler: copyWeek, runtimeOptions },
};
