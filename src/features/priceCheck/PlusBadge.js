import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function PlusBadge({ isLocked = false }) {
  const { t } = useTranslation();
  return <Badge tone="plus" icon={isLocked ? 'lock' : undefined} label={t('priceCheck.plus')} />;
}
