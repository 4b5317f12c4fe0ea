import { useTranslation } from 'react-i18next';

import { QuotedText } from '../../components/QuotedText';
import { Translation } from '../translations/Translation';

/** Shows why a moderator rejected the listing or took it down, or nothing. */
export function RejectReason({ listing }) {
  const { t } = useTranslation();
  if (!listing.rejectReason) return null;
  return (
    <QuotedText label={t('common.reason')} text={listing.rejectReason}>
      {listing.isOwn && (
        <Translation sourceKind="reject_reason" sourceId={listing.id} text={listing.rejectReason} />
      )}
    </QuotedText>
  );
}
