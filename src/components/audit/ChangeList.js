import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../display/Notice';
import { Text } from '../display/Text';

function ChangeLine({ change }) {
  const { t } = useTranslation();
  const { label, beforeText, afterText } = change;
  if (beforeText === null || afterText === null) {
    return (
      <Text isMuted>
        {label} <Text variant="labelLarge">{afterText ?? beforeText}</Text>
      </Text>
    );
  }
  return (
    <Text isMuted accessibilityLabel={t('audit.changeLabel', change)}>
      {label}{' '}
      <Text isMuted style={styles.before}>
        {beforeText}
      </Text>{' '}
      → <Text variant="labelLarge">{afterText}</Text>
    </Text>
  );
}

/** `changes` is the result of `describeAuditChanges`. */
export function ChangeList({ changes }) {
  return (
    <Notice tone="neutral" icon={null}>
      {changes.map((change) => (
        <ChangeLine key={change.fieldName} change={change} />
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  before: { textDecorationLine: 'line-through' },
});
