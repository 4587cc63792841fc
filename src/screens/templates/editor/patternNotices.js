import { useNavigation } from '@react-navigation/native';
import { findPatternViolations, getPatternStatistics } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, TextLink } from '../../../components';
import { RULE_ICONS } from '../../../components/shifts';
import { spacing } from '../../../constants/theme';
import { useSession } from '../../../hooks';

export function CoverageNotice({ template, coverage: { covers24x7, uncoveredDayCount } }) {
  const { t } = useTranslation();
  const incompleteKey = uncoveredDayCount > 0 ? 'gaps' : 'partial';
  return (
    <Notice
      tone={covers24x7 ? 'success' : 'info'}
      title={t(`templates.editor.coverage.${covers24x7 ? 'full' : incompleteKey}`, {
        count: uncoveredDayCount,
      })}
      message={t('templates.editor.hours', getPatternStatistics(template))}
    />
  );
}

/** One notice for each working-time limit that the pattern itself breaks. */
export function PatternViolationNotices({ template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { constraints, isManager } = useSession();

  return findPatternViolations(template, constraints).map((violation) => {
    const { ruleName, actualValue } = violation;
    const context = actualValue === Infinity ? 'endless' : undefined;
    return (
      <Notice
        key={ruleName}
        tone="warning"
        icon={RULE_ICONS[ruleName]}
        title={t(
          ruleName === 'maxShiftHours'
            ? 'templates.editor.shiftTooLong'
            : `rules.${ruleName}.title`,
        )}
        message={t(`templates.editor.violations.${ruleName}`, { ...violation, context })}
      >
        {isManager && ruleName !== 'overlap' && (
          <TextLink
            tone="warning"
            label={t('templates.editor.openConstraints')}
            onPress={() => navigation.navigate('Constraints')}
            style={styles.link}
          />
        )}
      </Notice>
    );
  });
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
