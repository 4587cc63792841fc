import {
  constraintsSchema,
  deleteOrganisationSchema,
  departmentReferenceSchema,
  organisationSettingsSchema,
  previewArchiveSchema,
  saveDepartmentSchema,
  saveSiteSchema,
  siteReferenceSchema,
} from '@rotaline/domain';

import { countFutureShifts } from '../closures/futureShifts.js';
import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { archiveDepartment, archiveSite, restoreDepartment, restoreSite } from './archiving.js';
import { deleteOrganisation } from './deleteOrganisation.js';
import { updateConstraints, updateOrganisation } from './organisationSettings.js';
import { saveDepartment, saveSite } from './sitesAndDepartments.js';

export const settingsCallables = {
  updateOrganisation: {
    access: 'manager',
    schema: organisationSettingsSchema,
    handler: updateOrganisation,
  },
  updateConstraints: { access: 'manager', schema: constraintsSchema, handler: updateConstraints },
  deleteOrg: {
    access: 'manager',
    schema: deleteOrganisationSchema,
    handler: deleteOrganisation,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  saveSite: { access: 'manager', schema: saveSiteSchema, handler: saveSite },
  saveDepartment: { access: 'manager', schema: saveDepartmentSchema, handler: saveDepartment },
  previewArchive: {
    access: 'manager',
    schema: previewArchiveSchema,
    handler: countFutureShifts,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  archiveSite: {
    access: 'manager',
    schema: siteReferenceSchema,
    handler: archiveSite,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  archiveDepartment: {
    access: 'manager',
    schema: departmentReferenceSchema,
    handler: archiveDepartment,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  restoreSite: { access: 'manager', schema: siteReferenceSchema, handler: restoreSite },
  restoreDepartment: {
    access: 'manager',
    schema: departmentReferenceSchema,
    handler: restoreDepartment,
  },
};
