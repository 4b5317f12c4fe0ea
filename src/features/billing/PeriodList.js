import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

const WEEKS_PER_PERIOD = { weekly: 1, monthly: 365.25 / 12 / 7, yearly: 365.25 / 7 };

export function PeriodListSkeleton() {
  return (
    <SkeletonGroup className="gap-2.5">
      {Object.keys(WEEKS_PER_PERIOD).map((period) => (
        <Skeleton key={period} className="h-16 rounded-control" />
      ))}
    </SkeletonGroup>
  );
}

export function PeriodList({ products, selectedPeriod, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function getDescription({ period, price, currency }) {
    if (period === 'weekly') return t('billing.weeklyHint');
    const weeklyPrice = formatMoney(price / WEEKS_PER_PERIOD[period], currency, 2);
    return t('billing.pricePerWeek', { price: weeklyPrice });
  }

  return (
    <View role="radiogroup" className="gap-2.5">
      {products.map((product) => (
        <RadioRow
          key={product.period}
          label={t(`billing.periods.${product.period}`)}
          description={getDescription(product)}
          trailing={<Text variant="label">{formatMoney(product.price, product.currency)}</Text>}
          isSelected={product.period === selectedPeriod}
          onPress={() => onSelect(product.period)}
        />
      ))}
    </View>
  );
}
