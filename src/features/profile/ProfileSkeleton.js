import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';

const GROUP_ROW_COUNTS = [2, 4];

function RowSkeleton({ iconClassName }) {
  return (
    <View className="flex-row items-center gap-gap px-3.5 py-gap">
      <Skeleton className={iconClassName} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2 rounded" />
        <Skeleton className="h-3 w-3/4 rounded" />
      </View>
    </View>
  );
}

export function IdentitySkeleton() {
  return <RowSkeleton iconClassName="size-16 rounded-full" />;
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup className="gap-gap">
      {GROUP_ROW_COUNTS.map((rowCount) => (
        <Card key={rowCount}>
          {Array.from({ length: rowCount }, (_, index) => (
            <RowSkeleton key={index} iconClassName="size-10 rounded-control" />
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
