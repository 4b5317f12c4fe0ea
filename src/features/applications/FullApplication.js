import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { Text } from '../../components/Text';

function SectionSkeleton() {
  return (
    <SkeletonGroup className="gap-gap pt-2">
      <Skeleton className="h-5 w-1/3 rounded" />
      <Card className="gap-2.5 p-3.5">
        <Skeleton className="h-3 w-1/2 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 w-3/4 rounded" />
      </Card>
    </SkeletonGroup>
  );
}

/** Renders `children`, which need the fields that a list's row lacks, once `query` has them. */
export function FullApplication({ query, children }) {
  const { t } = useTranslation();
  if (!query.isPlaceholderData) return children;
  if (!query.isPaused) return <SectionSkeleton />;
  return (
    <Text color="muted" className="py-gap text-center">
      {t('applications.restLoadsOnline')}
    </Text>
  );
}
