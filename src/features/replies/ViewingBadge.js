import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { getViewingState, VIEWING_APPEARANCES } from './viewingAppearances';

export function ViewingBadge({ viewing }) {
  const { t } = useTranslation();
  const state = getViewingState(viewing);
  return <Badge {...VIEWING_APPEARANCES[state]} label={t(`viewings.states.${state}`)} />;
}
