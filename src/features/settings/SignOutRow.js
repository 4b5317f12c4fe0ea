import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/feedback/Notice';
import { MenuRow } from '../../components/Menu';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectProfileEdits } from '../profile/profileEditsSlice';
import { signOut } from '../session/sessionThunks';

export function SignOutRow({ email }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dialog = useDisclosure();
  const hasUnsentEdit = useSelector(selectProfileEdits).length > 0;
  return (
    <>
      <MenuRow
        icon="logout"
        tone="neutral"
        title={t('settings.signOut')}
        description={email}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={hasUnsentEdit ? t('settings.signOutAnyway') : t('settings.signOut')}
        isDestructive={hasUnsentEdit}
        onConfirm={() => dispatch(signOut())}
        onClose={dialog.close}
      >
        {hasUnsentEdit && <Notice tone="warning" message={t('settings.signOutWarning')} />}
      </ConfirmDialog>
    </>
  );
}
