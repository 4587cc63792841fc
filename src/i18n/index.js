import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';

import { englishCatalogue } from './en';
import { formatters } from './formatters';
import { getValidationMessage } from './validation';

i18next.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: englishCatalogue } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

for (const [name, formatValue] of Object.entries(formatters)) {
  i18next.services.formatter.add(name, (value, _language, params) => formatValue(value, params));
}

z.config({ customError: getValidationMessage });
