import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

/** Shows only while offline. `message` replaces the default text, to name a disabled action. */
export function OfflineBanner({ message, className }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message={message ?? t('offline.banner')}
      className={className}
    />
  );
}
