import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { CheckRow } from './CheckRow';

function getOutcome({ rule, isFlagged }) {
  if (rule === 'german_limit') {
    return isFlagged ? { key: 'germanOver', tone: 'danger' } : { key: 'german', tone: 'success' };
  }
  if (rule === 'swiss_limit') {
    return isFlagged ? { key: 'swissOver', tone: 'warning' } : { key: 'swiss', tone: 'success' };
  }
  return { key: 'austrian', tone: 'info' };
}

export function DepositCheck({ offer: { depositCheck, deposit, currency } }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { key, tone } = deposit === 0 ? { key: 'none', tone: 'success' } : getOutcome(depositCheck);
  const values = {
    deposit: formatMoney(deposit, currency),
    limit: depositCheck.limit && formatMoney(depositCheck.limit, currency),
    months: formatNumber(depositCheck.coldRentMonths),
  };
  return (
    <CheckRow
      tone={tone}
      title={t(`priceCheck.deposit.${key}.title`)}
      description={t(`priceCheck.deposit.${key}.description`, values)}
    />
  );
}
