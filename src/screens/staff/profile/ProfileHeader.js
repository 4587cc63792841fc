import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, HeroCard, Pill, Text, WrapRow } from '../../../components';
import { spacing } from '../../../constants/theme';

export function ProfileHeader({ member }) {
  const { t } = useTranslation();
  const { name, jobTitle, appRole, employeeNumber } = member;
  return (
    <HeroCard>
      <View style={styles.row}>
        <Avatar name={name} tone="hero" size={56} />
        <View style={styles.details}>
          <Text variant="titleLarge" tone="hero" accessibilityRole="header">
            {name}
          </Text>
          {jobTitle ? <Text tone="hero">{jobTitle}</Text> : null}
          <WrapRow style={styles.pills}>
            <Pill tone="hero" label={t(`values.appRole.${appRole}`)} />
            {employeeNumber && (
              <Pill
                tone="hero"
                icon="badge-account-horizontal-outline"
                label={employeeNumber}
                accessibilityLabel={`${t('fields.employeeNumber')} ${employeeNumber}`}
              />
            )}
          </WrapRow>
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  pills: { marginTop: spacing.sm },
});
