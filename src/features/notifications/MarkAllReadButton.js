import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBadges } from '../badges/badgeQueries';
import { useMarkAllNotificationsRead } from './notificationMutations';

export function MarkAllReadButton({ newestId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasUnread = useBadges().data?.unreadNotificationCount > 0;
  const { mutate, isPending } = useMarkAllNotificationsRead();
  if (!hasUnread || !newestId) return null;
  return (
    <IconButton
      icon="check-all"
      color="action"
      label={t('notifications.markAllRead')}
      isDisabled={!isOnline || isPending}
      onPress={() => mutate(newestId)}
    />
  );
}
