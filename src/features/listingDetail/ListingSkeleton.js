import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';

export function DetailsSkeleton() {
  return (
    <SkeletonGroup className="p-gutter">
      <Card className="gap-gap p-3.5">
        <Skeleton className="h-5 w-1/3 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 w-2/3 rounded" />
        <Skeleton className="mt-4 h-2 rounded-full" />
        <Skeleton className="mt-4 h-14 rounded-control" />
      </Card>
    </SkeletonGroup>
  );
}

export function ListingSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="aspect-[1.5]" />
      <View className="gap-gap p-gutter">
        <Skeleton className="h-6 w-3/4 rounded" />
        <Skeleton className="h-4 w-1/2 rounded" />
        <Skeleton className="h-6 w-2/3 rounded-full" />
        <Skeleton className="h-24 rounded-control" />
        <Skeleton className="h-20 rounded-control" />
      </View>
    </SkeletonGroup>
  );
}
