import { rawTimeZones } from '@vvo/tzdb';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { getCityName } from '../../utils';
import { SelectField } from './selectFields';

// A phone can report an alias, such as Asia/Calcutta, or a zone that the list lacks, such as UTC.
function createOptions(selectedTimeZone) {
  const options = rawTimeZones.map(({ name, group, countryName, alternativeName, mainCities }) => ({
    value: name,
    label: `${getCityName(name)}, ${countryName}`,
    description: alternativeName,
    keywords: [...group, ...mainCities].join(' '),
  }));
  const sortedOptions = sortBy(options, [({ value }) => value !== selectedTimeZone, 'label']);
  if (!selectedTimeZone || sortedOptions[0].value === selectedTimeZone) return sortedOptions;
  return [{ value: selectedTimeZone, label: getCityName(selectedTimeZone) }, ...sortedOptions];
}

/** Picks an IANA time zone, searchable by city, country or zone name. The selected one is first. */
export function TimeZoneField({ control, name = 'timeZone', ...fieldProps }) {
  const timeZone = useWatch({ control, name });
  const options = useMemo(() => createOptions(timeZone), [timeZone]);
  return <SelectField control={control} name={name} options={options} {...fieldProps} />;
}
