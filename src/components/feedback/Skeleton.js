import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';

import { colors } from '../../styles/tokens';
import { Card } from '../Card';

const Shimmer = createShimmerPlaceholder(LinearGradient);
const SHIMMER_COLORS = [colors.border, colors.input, colors.border];
const SHIMMER_TRAVEL = 400;
const shimmerStyle = { width: '100%', height: '100%' };

/** One shimmering block. `className` sets its size and corners. */
export function Skeleton({ className }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View className={clsx('overflow-hidden bg-border', className)}>
      {!isMotionReduced && (
        <Shimmer
          width={SHIMMER_TRAVEL}
          shimmerColors={SHIMMER_COLORS}
          shimmerStyle={shimmerStyle}
          isInteraction={false}
        />
      )}
    </View>
  );
}

/** Announces its `Skeleton` children as one loading indicator. */
export function SkeletonGroup({ className, children }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
}

export function RowsSkeleton({ rowCount = 5 }) {
  return (
    <SkeletonGroup className="gap-gap px-gutter pt-gap">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-gap p-3.5">
          <Skeleton className="size-16 rounded-control" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4 rounded" />
            <Skeleton className="h-3 w-1/2 rounded" />
            <Skeleton className="h-5 w-1/3 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
