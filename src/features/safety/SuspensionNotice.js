import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { QuotedText } from '../../components/QuotedText';
import { useAccount } from '../account/accountQueries';
import { Translation } from '../translations/Translation';

/** Shows the moderator's reason while the account is suspended, and otherwise nothing. */
export function SuspensionNotice({ className }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const reason = account?.suspensionReason;
  if (!reason) return null;
  return (
    <Notice
      tone="danger"
      title={t('safety.suspendedTitle')}
      message={t('safety.suspendedMessage')}
      className={className}
    >
      <QuotedText label={t('common.reason')} text={reason}>
        <Translation sourceKind="suspension_reason" sourceId={account.id} text={reason} />
      </QuotedText>
    </Notice>
  );
}
