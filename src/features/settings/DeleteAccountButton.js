import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../account/accountQueries';
import { useDeleteAccount } from '../session/sessionMutations';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dialog = useDisclosure();
  const deletion = useDeleteAccount();
  const { data: account } = useAccount();
  if (!account) return null;
  return (
    <>
      <Button
        variant="dangerLink"
        size="compact"
        label={t('settings.deleteAccount')}
        isDisabled={!isOnline}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={t('settings.deleteTitle')}
        message={t('settings.deleteMessage')}
        confirmLabel={t('settings.deleteConfirm')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(account.id)}
        onClose={dialog.close}
      >
        <Notice tone="warning" message={t('settings.subscriptionNote')} />
      </ConfirmDialog>
    </>
  );
}
