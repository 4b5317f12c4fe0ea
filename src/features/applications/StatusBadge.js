import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { useFormatters } from '../../i18n/useFormatters';
import { STATUS_APPEARANCES } from './statusAppearances';

/** The seeker's view of a status. While a reply is awaited, it also says since when. */
export function StatusBadge({ application: { status, statusGroup, updatedAt } }) {
  const { t } = useTranslation();
  const { formatRelativeDay, joinParts } = useFormatters();
  const label = joinParts([
    t(`applications.status.${status}`),
    statusGroup === 'waiting' && formatRelativeDay(updatedAt),
  ]);
  return <Badge {...STATUS_APPEARANCES[status]} label={label} />;
}
