import { Card } from '../../components/Card';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';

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
  if (!query.isPlaceholderData) return children;
  return <QueryView query={{ isPaused: query.isPaused }} skeleton={<SectionSkeleton />} />;
}
