import { useTranslation } from 'react-i18next';

import { CheckRow } from './CheckRow';
import { useRateFormatter } from './useRateFormatter';

const APPEARANCES_BY_VERDICT = {
  normal: { tone: 'success', descriptionKey: 'comparison' },
  high: { tone: 'warning', descriptionKey: 'comparison' },
  not_stated: { tone: 'info', descriptionKey: 'askLister' },
  not_enough_data: { tone: 'neutral', descriptionKey: 'noMedian' },
};

export function UtilitiesCheck({ offer: { utilitiesCheck, localizedCity, currency } }) {
  const { t } = useTranslation();
  const formatRate = useRateFormatter(currency);
  const { verdict, utilitiesPerM2, medianUtilPerM2 } = utilitiesCheck;
  const { tone, descriptionKey } = APPEARANCES_BY_VERDICT[verdict];
  return (
    <CheckRow
      tone={tone}
      title={t(`priceCheck.utilities.verdict.${verdict}`)}
      description={t(`priceCheck.utilities.${descriptionKey}`, {
        rate: formatRate(utilitiesPerM2),
        median: medianUtilPerM2 && formatRate(medianUtilPerM2),
        city: localizedCity,
      })}
    />
  );
}
