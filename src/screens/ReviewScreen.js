import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../components/Badge';
import { EmptyState } from '../components/feedback/EmptyState';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useReviewQueue } from '../features/review/reviewQueries';
import { ReviewQueueRow } from '../features/review/ReviewQueueRow';

export function ReviewScreen() {
  const { t } = useTranslation();
  const query = useReviewQueue();
  const totalCount = query.data?.pages[0].totalCount;
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <Screen>
      <ScreenHeader
        isTab
        title={t('tabs.Review')}
        actions={
          totalCount > 0 && (
            <Badge
              tone="warning"
              icon="clock-outline"
              label={t('review.waiting', { totalCount })}
            />
          )
        }
      />
      <PagedList
        ref={listRef}
        query={query}
        renderItem={(item) => <ReviewQueueRow item={item} />}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            message={t('review.empty')}
            actionLabel={t('review.refresh')}
            onAction={query.refetch}
          />
        }
      />
    </Screen>
  );
}
