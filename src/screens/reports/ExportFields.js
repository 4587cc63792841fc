import { EXPORT_FORMATS, EXPORT_SCOPES } from '@rotaline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DateRangeField,
  IconTile,
  RadioField,
  RowGroup,
  SegmentedField,
  SelectField,
  useDepartmentOptions,
} from '../../components';

const FORMAT_ICONS = {
  ical: <IconTile icon="calendar-export" />,
  csv: <IconTile icon="file-table-outline" tone="success" />,
};

export function ExportFields({ control, departments, sites, presets }) {
  const { t } = useTranslation();
  const scope = useWatch({ control, name: 'scope' });
  const departmentOptions = useDepartmentOptions(departments);

  return (
    <>
      <Card>
        <SegmentedField
          control={control}
          name="scope"
          options={EXPORT_SCOPES.map((value) => ({ value, label: t(`export.scopes.${value}`) }))}
        />
        {scope === 'department' && (
          <SelectField control={control} name="departmentId" options={departmentOptions} />
        )}
        {scope === 'site' && (
          <SelectField
            control={control}
            name="siteId"
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <DateRangeField control={control} presets={presets} />
      </Card>
      <RowGroup>
        <RadioField
          control={control}
          name="format"
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`export.formats.${value}.label`),
            description: t(`export.formats.${value}.description`),
            left: FORMAT_ICONS[value],
          }))}
        />
      </RowGroup>
    </>
  );
}
