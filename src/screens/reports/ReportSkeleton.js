import { range } from 'es-toolkit';

import { Columns, Skeleton, SkeletonBlock } from '../../components';
import { radii, spacing } from '../../constants/theme';

export function ReportSkeleton() {
  return (
    <Skeleton>
      <Columns gap={spacing.sm}>
        {range(4).map((index) => (
          <SkeletonBlock key={index} height={74} radius={radii.card} />
        ))}
      </Columns>
      <SkeletonBlock height={260} radius={radii.card} />
      <SkeletonBlock height={140} radius={radii.card} />
    </Skeleton>
  );
}
