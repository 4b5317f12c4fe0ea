import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';

const FIELD_COUNT = 6;

export function ListingFormSkeleton() {
  return (
    <SkeletonGroup className="gap-5 p-gutter">
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-4 w-1/3 rounded" />
          <Skeleton className="h-control rounded-control" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
