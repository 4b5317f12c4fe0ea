import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../Button';
import { Notice } from './Notice';

/** Shows the translated cause of `error`, or nothing when `error` is null. */
export function ErrorNotice({ error, onRetry, className }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger" message={getErrorMessage(t, error)} className={className}>
      {onRetry && (
        <Button variant="secondary" size="compact" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
