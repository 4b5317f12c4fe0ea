import { useTranslation } from 'react-i18next';

import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../Button';
import { Notice } from './Notice';

/** Shows the translated cause of `error`, or nothing when `error` is null. */
export function ErrorNotice({ error, onRetry, className }) {
  const { t } = useTranslation();
  const message = error && getErrorMessage(t, error);
  useIosAnnouncement(message);
  if (!error) return null;
  return (
    <Notice tone="danger" message={message} className={className}>
      {onRetry && (
        <Button variant="secondary" size="compact" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
