import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';

/** Explains the payment signals of a message or note in the reader's language, or shows nothing. */
export function MessageWarning({ warnings, className }) {
  const { t } = useTranslation();
  if (!warnings?.length) return null;
  const lines = warnings.map((signal) => `• ${t(`signals.names.${signal}`)}`);
  return (
    <Notice
      tone="warning"
      title={t('signals.warningTitle')}
      message={[...lines, t('signals.warningAdvice')].join('\n')}
      className={className}
    />
  );
}
