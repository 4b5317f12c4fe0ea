import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { EmptyState } from './EmptyState';
import { RowsSkeleton } from './Skeleton';

/** Calls `children` with the data of `query`, and shows why there is none until then. */
export function QueryView({ query, skeleton = <RowsSkeleton />, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return <EmptyState icon="wifi-off" title={t('offline.title')} message={t('offline.noData')} />;
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-outline"
        title={t('common.loadFailed')}
        message={getErrorMessage(t, query.error)}
        actionLabel={t('common.retry')}
        onAction={query.refetch}
      />
    );
  }
  return skeleton;
}
