import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { Text } from '../../components/Text';

/** Calls `children` with the text of a translation `query`, and shows its state until then. */
export function TranslationResult({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <Text color="muted-strong">{t('offline.noData')}</Text>;
  if (query.isError) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup className="gap-2 py-1">
      <Skeleton className="h-3 rounded" />
      <Skeleton className="h-3 w-2/3 rounded" />
    </SkeletonGroup>
  );
}
