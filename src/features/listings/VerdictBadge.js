import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

/** Each verdict has its own icon, so that color is never the only signal. */
export const VERDICT_APPEARANCES = {
  unusually_low: { tone: 'info', icon: 'alert' },
  fair: { tone: 'success', icon: 'check-circle' },
  above_median: { tone: 'warning', icon: 'arrow-top-right' },
  expensive: { tone: 'danger', icon: 'chevron-double-up' },
  not_enough_data: { tone: 'neutral', icon: 'help-circle-outline' },
};

export function VerdictBadge({ verdict, className }) {
  const { t } = useTranslation();
  return (
    <Badge
      {...VERDICT_APPEARANCES[verdict]}
      label={t(`verdicts.${verdict}`)}
      className={className}
    />
  );
}
