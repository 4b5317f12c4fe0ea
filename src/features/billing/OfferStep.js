import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { PaywallLayout } from './PaywallLayout';
import { PeriodList, PeriodListSkeleton } from './PeriodList';

function OfferActions({ product: { period, price, currency }, flow }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  return (
    <>
      {flow.status !== 'idle' && <Notice message={t(`billing.notices.${flow.status}`)} />}
      <Button
        label={t(`billing.buy.${period}`, { price: formatMoney(price, currency) })}
        isDisabled={!isOnline}
        onPress={() => flow.buyPeriod(period)}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('billing.terms')}
      </Text>
      <Button
        variant="link"
        size="compact"
        label={t('billing.restore')}
        isDisabled={!isOnline}
        onPress={flow.restorePurchase}
        className="-my-2"
      />
    </>
  );
}

export function OfferStep({ productsQuery, flow, period, onSelectPeriod, reason, onClose }) {
  const products = productsQuery.data;
  const product = products?.find((candidate) => candidate.period === period);
  return (
    <PaywallLayout
      reason={reason}
      onClose={onClose}
      footer={product && <OfferActions product={product} flow={flow} />}
    >
      <QueryView query={productsQuery} skeleton={<PeriodListSkeleton />}>
        {() => <PeriodList products={products} selectedPeriod={period} onSelect={onSelectPeriod} />}
      </QueryView>
    </PaywallLayout>
  );
}
