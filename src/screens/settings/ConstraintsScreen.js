import { constraintsSchema, DEFAULT_CONSTRAINTS } from '@rotaline/domain';
import { pick } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ListRow,
  Notice,
  NumberField,
  ReadOnlyNote,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  useSchemaForm,
} from '../../components';
import { useIsOffline, useSession } from '../../hooks';
import { formatHours } from '../../utils';
import { SettingsFormScreen } from './SettingsFormScreen';

const SECTIONS = [
  {
    sectionName: 'week',
    limits: [
      { name: 'maxHoursWeek', unit: 'hours' },
      { name: 'averagingWeeks', unit: 'weeks' },
      { name: 'overtimeAfterHoursWeek', unit: 'hours' },
    ],
  },
  {
    sectionName: 'rest',
    limits: [
      { name: 'maxShiftHours', unit: 'hours' },
      { name: 'minRestHours', unit: 'hours' },
      { name: 'maxConsecutiveDays', unit: 'days' },
    ],
  },
];

function ConstraintsForm({ initialValues }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useSchemaForm(
    constraintsSchema,
    pick(initialValues, Object.keys(DEFAULT_CONSTRAINTS)),
  );

  return (
    <SettingsFormScreen
      title={t('constraints.title')}
      form={form}
      functionName="updateConstraints"
      savedMessage={t('constraints.saved')}
    >
      <Notice message={t('constraints.introduction')} />
      {SECTIONS.map(({ sectionName, limits }) => (
        <Fragment key={sectionName}>
          <SectionHeader title={t(`constraints.sections.${sectionName}`)} />
          <Card>
            {limits.map(({ name, unit }) => (
              <NumberField
                key={name}
                control={form.control}
                name={name}
                suffix={t(`constraints.units.${unit}`)}
                helperText={t(`constraints.help.${name}`)}
                isInteger={unit !== 'hours'}
                disabled={isOffline}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <Button
        variant="text"
        icon="restore"
        label={t('constraints.useDefaults')}
        requiresNetwork
        onPress={() => form.reset(DEFAULT_CONSTRAINTS, { keepDefaultValues: true })}
      />
    </SettingsFormScreen>
  );
}

function ConstraintsSummary({ constraints }) {
  const { t } = useTranslation();
  const formatLimit = (value, unit) =>
    unit === 'hours' ? formatHours(value) : t(`units.${unit}`, { count: value });

  return (
    <Screen title={t('constraints.title')}>
      <ReadOnlyNote message={t('constraints.readOnly')} />
      {SECTIONS.map(({ sectionName, limits }) => (
        <Fragment key={sectionName}>
          <SectionHeader title={t(`constraints.sections.${sectionName}`)} />
          <RowGroup>
            {limits.map(({ name, unit }) => (
              <ListRow
                key={name}
                accessible
                title={t(`fields.${name}`)}
                subtitle={t(`constraints.help.${name}`)}
                right={
                  <Text variant="titleMedium" tone="info" isBold>
                    {formatLimit(constraints[name], unit)}
                  </Text>
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

/** `route.params` may hold limits that the form opens with, in place of the stored ones. */
export function ConstraintsScreen({ route }) {
  const { constraints, isManager } = useSession();
  return isManager ? (
    <ConstraintsForm initialValues={{ ...constraints, ...route.params }} />
  ) : (
    <ConstraintsSummary constraints={constraints} />
  );
}
