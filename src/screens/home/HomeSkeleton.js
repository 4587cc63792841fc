import { Skeleton, SkeletonBlock } from '../../components';
import { radii } from '../../constants/theme';

export function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={156} radius={radii.card} />
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={124} radius={radii.card} />
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={128} radius={radii.card} />
    </Skeleton>
  );
}
