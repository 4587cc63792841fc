import { distributeTeamOffsets, TEMPLATE_LIMITS } from '@rotaline/domain';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, RowSeparator, Stepper } from '../../../components';
import { formatTeamName } from '../labels';

export function TeamOffsetsSheet({ teamOffsets, cycleDays, onChange, onDismiss }) {
  const { t } = useTranslation();
  const evenOffsets = distributeTeamOffsets(teamOffsets.length, cycleDays);

  function changeOffset(teamIndex, newOffset) {
    onChange(teamOffsets.map((offset, index) => (index === teamIndex ? newOffset : offset)));
  }

  return (
    <BottomSheet
      title={t('templates.editor.teamsTitle')}
      subtitle={t('templates.editor.teamsHelp')}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Stepper
        label={t('templates.editor.teamCount')}
        value={teamOffsets.length}
        min={1}
        max={TEMPLATE_LIMITS.teamCount}
        onChange={(teamCount) => onChange(distributeTeamOffsets(teamCount, cycleDays))}
      />
      <RowSeparator />
      {teamOffsets.map((offset, teamIndex) => (
        <Stepper
          key={teamIndex}
          label={formatTeamName(teamIndex)}
          value={offset}
          max={cycleDays - 1}
          formatValue={(value) => t('templates.editor.day', { number: value + 1 })}
          onChange={(newOffset) => changeOffset(teamIndex, newOffset)}
        />
      ))}
      <Button
        variant="text"
        label={t('templates.editor.spaceEvenly')}
        disabled={isEqual(teamOffsets, evenOffsets)}
        onPress={() => onChange(evenOffsets)}
      />
    </BottomSheet>
  );
}
