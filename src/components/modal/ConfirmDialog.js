import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Text } from '../Text';
import { BaseModal } from './BaseModal';
import { ModalScrollView } from './ModalScrollView';

/** Asks before an action. The caller closes it on success, and passes `error` on failure. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  onHidden,
  isDestructive = false,
  isBusy = false,
  error,
  children,
}) {
  const { t } = useTranslation();
  return (
    <BaseModal placement="center" isVisible={isVisible} onClose={onClose} onHidden={onHidden}>
      <View
        onAccessibilityEscape={onClose}
        className="m-6 shrink overflow-hidden rounded-sheet bg-surface"
      >
        <ModalScrollView className="gap-gap p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message && <Text color="muted-strong">{message}</Text>}
          {children}
          <ErrorNotice error={error} />
          <View className="gap-2 pt-1">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onClose}
            />
          </View>
        </ModalScrollView>
      </View>
    </BaseModal>
  );
}
