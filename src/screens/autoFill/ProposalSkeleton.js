import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns, ListSkeleton, Skeleton, SkeletonBlock, Text } from '../../components';
import { radii, spacing } from '../../constants/theme';

const FIGURE_KEYS = ['filled', 'vacant', 'overtime'];

export function ProposalSkeleton() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Skeleton>
        <Columns gap={spacing.sm} minColumnWidth={88}>
          {FIGURE_KEYS.map((key) => (
            <SkeletonBlock key={key} height={72} radius={radii.card} />
          ))}
        </Columns>
      </Skeleton>
      <Text variant="bodySmall" isMuted>
        {t('autoFill.searching')}
      </Text>
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
