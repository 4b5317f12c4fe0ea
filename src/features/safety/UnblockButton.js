import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteBlock } from './blockMutations';

export function UnblockButton({ blockId, accessibilityLabel }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteBlock();
  return (
    <Button
      variant="secondary"
      size="compact"
      label={t('blocks.unblock')}
      accessibilityLabel={accessibilityLabel}
      isBusy={deletion.isPending && deletion.variables === blockId}
      isDisabled={!isOnline}
      onPress={() => deletion.mutate(blockId)}
    />
  );
}
