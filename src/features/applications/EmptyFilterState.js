import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';

export function EmptyFilterState({ onShowAll }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="filter-outline"
      message={t('applications.empty.filtered')}
      actionLabel={t('applications.empty.showAll')}
      onAction={onShowAll}
    />
  );
}
