import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { showToast } from '../components/feedback/Toast';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { MarkAllReadButton } from '../features/notifications/MarkAllReadButton';
import { useMarkNotificationRead } from '../features/notifications/notificationMutations';
import { useNotifications } from '../features/notifications/notificationQueries';
import { getSubjectRoute } from '../features/notifications/notificationRoutes';
import { NotificationRow } from '../features/notifications/NotificationRow';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationRead();
  const openSubject = useCallback(
    (notification) => {
      if (!notification.isRead) markRead(notification.id);
      const route = getSubjectRoute(notification);
      if (route) navigation.navigate(...route);
      else showToast({ message: t('errors.listing_unavailable'), isError: true });
    },
    [markRead, navigation, t],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        actions={<MarkAllReadButton newestId={query.data?.pages[0].results[0]?.id} />}
      />
      <PagedList
        query={query}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onOpen={openSubject} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actionLabel={t('search.title')}
            onAction={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
          />
        }
      />
    </Screen>
  );
}
