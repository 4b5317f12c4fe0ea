import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { StatusTabs } from '../components/StatusTabs';
import { useReviewQueue } from '../features/review/reviewQueries';
import { ReviewQueueRow } from '../features/review/ReviewQueueRow';
import { ReportQueue } from '../features/safety/ReportQueue';
import { useReportQueue } from '../features/safety/reportQueries';

export function ReviewScreen() {
  const { t } = useTranslation();
  const [queueName, setQueueName] = useState('listings');
  const listingsQuery = useReviewQueue();
  const reportsQuery = useReportQueue();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const tabs = [
    {
      value: 'listings',
      label: t('review.listingsTab'),
      count: listingsQuery.data?.pages[0].totalCount,
    },
    {
      value: 'reports',
      label: t('reports.queueTab'),
      count: reportsQuery.data?.pages[0].totalCount,
    },
  ];
  return (
    <Screen>
      <ScreenHeader isTab title={t('tabs.Review')} />
      <StatusTabs options={tabs} value={queueName} onChange={setQueueName} />
      {queueName === 'reports' ? (
        <ReportQueue query={reportsQuery} listRef={listRef} />
      ) : (
        <PagedList
          ref={listRef}
          query={listingsQuery}
          renderItem={(item) => <ReviewQueueRow item={item} />}
          emptyState={
            <EmptyState
              icon="shield-check-outline"
              message={t('review.empty')}
              actionLabel={t('review.refresh')}
              onAction={listingsQuery.refetch}
            />
          }
        />
      )}
    </Screen>
  );
}
