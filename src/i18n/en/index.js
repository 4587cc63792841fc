import { toMerged } from 'es-toolkit';

import audit from './audit.json';
import auth from './auth.json';
import autoFill from './autoFill.json';
import closures from './closures.json';
import common from './common.json';
import home from './home.json';
import notifications from './notifications.json';
import reports from './reports.json';
import requests from './requests.json';
import roster from './roster.json';
import rules from './rules.json';
import session from './session.json';
import settings from './settings.json';
import shifts from './shifts.json';
import staff from './staff.json';
import templates from './templates.json';

const featureCatalogues = [
  audit,
  auth,
  autoFill,
  closures,
  common,
  home,
  notifications,
  reports,
  requests,
  roster,
  rules,
  session,
  settings,
  shifts,
  staff,
  templates,
];

// The merge is deep so that each feature can add keys under shared roots such as `errors`.
export const englishCatalogue = featureCatalogues.reduce((merged, catalogue) =>
  toMerged(merged, catalogue),
);
