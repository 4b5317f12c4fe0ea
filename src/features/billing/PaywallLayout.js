import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Footer } from '../../components/layout/Footer';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PaywallBand } from './PaywallBand';

export function PaywallLayout({ reason, onClose, footer, children }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent
        hasFooter={Boolean(footer)}
        header={<PaywallBand reason={reason} onClose={onClose} />}
      >
        <OfflineBanner message={t('billing.offline')} />
        {children}
      </ScrollContent>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}
