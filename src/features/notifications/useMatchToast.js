import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/Toast';

/** Returns a socket event listener that announces a match on whichever screen is open. */
export function useMatchToast({ onOpen }) {
  const { t } = useTranslation();
  return (event) => {
    if (event.type !== 'notification.new' || event.kind !== 'listing_match') return;
    showToast({
      message: t('notifications.titles.listing_match'),
      actionLabel: t('notifications.show'),
      onAction: onOpen,
    });
  };
}
