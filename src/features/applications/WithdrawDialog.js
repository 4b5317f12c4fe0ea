import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useUpdateApplication } from './applicationMutations';

export function WithdrawDialog({ applicationId, isVisible, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateApplication({ applicationId });
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      title={t('applications.withdraw.title')}
      message={t('applications.withdraw.message')}
      confirmLabel={t('applications.withdraw.confirm')}
      isBusy={update.isPending}
      error={update.error}
      onConfirm={() => update.mutate({ status: 'withdrawn' }, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={update.reset}
    />
  );
}
