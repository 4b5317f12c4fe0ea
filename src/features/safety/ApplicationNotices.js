import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { UnblockButton } from './UnblockButton';

/** The takedown warning for a seeker, and the user's own block of the other party. */
export function ApplicationNotices({ application, className }) {
  const { t } = useTranslation();
  const { role, isListingTakenDown, blockId } = application;
  return (
    <>
      {isListingTakenDown && role === 'seeker' && (
        <Notice
          tone="danger"
          title={t('safety.takedownTitle')}
          message={t('safety.takedownAdvice')}
          className={className}
        />
      )}
      {blockId && (
        <Notice
          tone="neutral"
          icon="account-cancel-outline"
          message={t('blocks.notice')}
          className={className}
        >
          <UnblockButton blockId={blockId} />
        </Notice>
      )}
    </>
  );
}
