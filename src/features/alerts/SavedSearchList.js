import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SavedSearchCard } from './SavedSearchCard';
import { getFilters } from './savedSearchFilters';
import { useDeleteSavedSearch, useSetMailEnabled } from './savedSearchMutations';
import { useSavedSearches } from './savedSearchQueries';

function UsageLine({ page }) {
  const { t } = useTranslation();
  if (!page || page.results.length === 0) return null;
  return (
    <Text color="muted" className="px-gutter pt-gap">
      {t('alerts.usage', { usedCount: page.results.length, maxCount: page.maxSearchCount })}
    </Text>
  );
}

/** `onOpenFilters` takes the filters of a saved search. `onSearch` is the empty state's action. */
export function SavedSearchList({ onOpenFilters, onSearch }) {
  const { t } = useTranslation();
  const query = useSavedSearches();
  const mailSwitch = useSetMailEnabled();
  const deletion = useDeleteSavedSearch();
  const dialog = useDisclosure();
  const [selection, setSelection] = useState(null);

  function askToDelete(search) {
    deletion.reset();
    setSelection(search);
    dialog.open();
  }

  return (
    <>
      <PagedList
        query={query}
        header={<UsageLine page={query.data?.pages[0]} />}
        renderItem={(savedSearch) => (
          <SavedSearchCard
            savedSearch={savedSearch}
            onOpen={() => onOpenFilters(getFilters(savedSearch))}
            onChangeMail={(isMailEnabled) =>
              mailSwitch.mutate({ id: savedSearch.id, isMailEnabled })
            }
            onDelete={askToDelete}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell-plus-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            actionLabel={t('search.title')}
            onAction={onSearch}
          />
        }
      />
      <ConfirmDialog
        isDestructive
        isVisible={dialog.isVisible}
        title={t('alerts.deleteTitle')}
        message={selection && `${selection.title}\n${selection.summary}`}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(selection.id, { onSuccess: dialog.close })}
        onClose={dialog.close}
      />
    </>
  );
}
