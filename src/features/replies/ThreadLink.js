import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

/** Opens the application's thread, and names its unread count. Absent without a thread. */
export function ThreadLink({
  application: { id, hasThread, unreadMessageCount: count },
  ...buttonProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasThread) return null;
  return (
    <Button
      variant={count > 0 ? 'tinted' : 'secondary'}
      icon={count > 0 ? 'message-badge-outline' : 'message-text-outline'}
      label={count > 0 ? t('threads.unreadCount', { count }) : t('threads.title')}
      onPress={() => navigation.navigate('Thread', { applicationId: id }, { pop: true })}
      {...buttonProps}
    />
  );
}
