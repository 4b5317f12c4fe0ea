import { useTranslation } from 'react-i18next';

import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { useBadges } from '../badges/badgeQueries';

export function NotificationBell({ onPress }) {
  const { t } = useTranslation();
  const badgeCount = useBadges().data?.unreadNotificationCount;
  const label = t('notifications.title');
  return (
    <IconButton
      variant="onBrand"
      icon="bell-outline"
      label={badgeCount ? t('tabs.labelWithCount', { label, badgeCount }) : label}
      onPress={onPress}
    >
      <CountBadge count={badgeCount} className="absolute end-0 top-0" />
    </IconButton>
  );
}
