import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

/** Returns the function that formats a time in the listing's zone, marked if the phone's differs. */
export function useViewingTimeFormatter() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return ({ startsAt, timeZone }) => {
    const time = formatDateTime(startsAt, { timeZone });
    return time === formatDateTime(startsAt) ? time : t('viewings.localTime', { time });
  };
}
