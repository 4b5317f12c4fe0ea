import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSelectionHaptic } from '../../utils/haptics';
import { useSetListingSaved } from './savedMutations';

/** The heart. It renders nothing for the user's own listing. `variant` is that of `IconButton`. */
export function SaveButton({ listing, variant = 'floating' }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useSetListingSaved();
  // Placeholder data does not follow the cache. A recycled row can hold another listing's change.
  const isChanging = isPending && variables.listingId === listing.id;
  const { isSaved } = isChanging ? variables : listing;

  function toggleSaved() {
    playSelectionHaptic();
    mutate({ listingId: listing.id, listing, isSaved: !isSaved });
  }

  if (listing.isOwn) return null;
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'brand' : 'text'}
      label={isSaved ? t('saved.remove') : t('common.save')}
      variant={variant}
      isDisabled={!isOnline}
      onPress={toggleSaved}
    />
  );
}
