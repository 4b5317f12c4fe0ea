import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

/** Each formatter takes a profile or an application's copy of one, and skips missing answers. */
export function useProfileSummary() {
  const { t } = useTranslation();
  const { formatDate, formatMoney, joinParts } = useFormatters();

  function formatIncome({ netIncomeMonthly, currency }) {
    if (netIncomeMonthly === null) return null;
    return t('profile.summary.income', { amount: formatMoney(netIncomeMonthly, currency) });
  }

  function formatHousehold({ householdAdults, householdChildren }) {
    if (householdAdults === null) return null;
    return joinParts([
      t('profile.summary.adults', { count: householdAdults }),
      householdChildren > 0 && t('profile.summary.children', { count: householdChildren }),
    ]);
  }

  function formatMoveIn({ moveInDate }) {
    return moveInDate && t('profile.summary.moveIn', { date: formatDate(moveInDate) });
  }

  return { formatIncome, formatHousehold, formatMoveIn };
}
