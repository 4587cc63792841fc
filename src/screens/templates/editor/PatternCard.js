import { getShiftType, listShiftTypes, replaceShiftType, setPatternDay } from '@rotaline/domain';
import { isEqual, uniqWith } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Chip,
  FieldFrame,
  SectionHeader,
  Text,
  useField,
  WrapRow,
} from '../../../components';
import { getEntrySymbol } from '../labels';
import { createPresetTemplate } from '../presetTemplates';
import { PatternGrid } from './PatternGrid';
import { ShiftTypeSheet } from './ShiftTypeSheet';

/** "Day 06–18" or "Day 08–16:30" */
function formatShiftType({ name, start, end }) {
  return `${name} ${start.replace(':00', '')}–${end.replace(':00', '')}`;
}

function listInitialShiftTypes(pattern) {
  const shiftTypes = listShiftTypes(pattern);
  if (shiftTypes.length > 0) return shiftTypes;
  return listShiftTypes(createPresetTemplate('twoDaysTwoNights').pattern);
}

export function PatternCard({ control }) {
  const { t } = useTranslation();
  const { value: pattern, onChange, label, errorMessage } = useField({ control, name: 'pattern' });
  const [shiftTypes, setShiftTypes] = useState(() => listInitialShiftTypes(pattern));
  // Null stands for a day off.
  const [selectedType, setSelectedType] = useState(shiftTypes[0]);
  const [sheet, setSheet] = useState(null);

  function toggleDay(entry) {
    const shiftType = isEqual(getShiftType(entry), selectedType) ? null : selectedType;
    onChange(setPatternDay(pattern, entry.day, shiftType));
  }

  function saveShiftType(newType) {
    const oldType = sheet.shiftType;
    const nextTypes = oldType
      ? shiftTypes.map((type) => (isEqual(type, oldType) ? newType : type))
      : [...shiftTypes, newType];
    if (oldType) onChange(replaceShiftType(pattern, oldType, newType));
    setShiftTypes(uniqWith(nextTypes.filter(Boolean), isEqual));
    setSelectedType(newType);
    setSheet(null);
  }

  return (
    <Card>
      <View>
        <SectionHeader
          title={label}
          actionLabel={selectedType && t('templates.editor.editShift')}
          onAction={() => setSheet({ shiftType: selectedType })}
        />
        <Text variant="bodySmall" isMuted>
          {t('templates.editor.patternHelp')}
        </Text>
      </View>
      <WrapRow>
        {[...shiftTypes, null].map((shiftType, index) => {
          const isSelected = isEqual(shiftType, selectedType);
          return (
            <Chip
              key={index}
              label={shiftType ? formatShiftType(shiftType) : t('templates.editor.off')}
              icon={isSelected ? 'check' : undefined}
              tone={shiftType ? getEntrySymbol(shiftType).tone : 'neutral'}
              isSelected={isSelected}
              onPress={() => setSelectedType(shiftType)}
            />
          );
        })}
        <Chip
          icon="plus"
          accessibilityLabel={t('templates.editor.addShift')}
          onPress={() => setSheet({ shiftType: null })}
        />
      </WrapRow>
      <FieldFrame errorMessage={errorMessage}>
        <PatternGrid pattern={pattern} onPressDay={toggleDay} />
      </FieldFrame>
      {sheet && (
        <ShiftTypeSheet {...sheet} onSave={saveShiftType} onDismiss={() => setSheet(null)} />
      )}
    </Card>
  );
}
