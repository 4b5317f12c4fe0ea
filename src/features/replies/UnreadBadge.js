import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function UnreadBadge({ count }) {
  const { t } = useTranslation();
  if (!count) return null;
  return (
    <Badge
      tone="info"
      icon="message-text-outline"
      label={t('threads.unreadCount', { count })}
      className="self-start"
    />
  );
}
