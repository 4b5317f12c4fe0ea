import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../../styles/tokens';
import { PaywallLayout } from './PaywallLayout';

const STATUS_ICONS = {
  confirmed: { name: 'check-circle', color: 'success-mark' },
  active: { name: 'check-circle', color: 'success-mark' },
  deferred: { name: 'clock-outline', color: 'warning' },
  unreported: { name: 'cloud-upload-outline', color: 'warning' },
  failed: { name: 'alert-circle', color: 'danger' },
  unavailable: { name: 'store-off-outline', color: 'muted' },
};

/** @param {{ status: 'pending' | keyof typeof STATUS_ICONS }} props */
export function PurchaseStep({ status, error, expiresAt, reason, onRetry, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isPending = status === 'pending';
  const hasPlus = status === 'confirmed' || status === 'active';
  // The server's verdict on a proof has a text of its own; a store's error has none.
  const message = hasPlus
    ? t('billing.renewal', { date: formatDate(expiresAt) })
    : t([`errors.${error?.code}`, `billing.messages.${status}`]);

  const actions = (
    <>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={onRetry ? 'secondary' : 'primary'}
        label={hasPlus ? t('common.continue') : t('common.back')}
        onPress={onClose}
      />
    </>
  );

  return (
    <PaywallLayout reason={reason} onClose={onClose} footer={!isPending && actions}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        className="grow items-center justify-center gap-2 p-4"
      >
        {isPending ? (
          <ActivityIndicator size="large" color={colors.brand} />
        ) : (
          <Icon size="huge" {...STATUS_ICONS[status]} />
        )}
        <Text variant="heading" className="text-center">
          {t(`billing.titles.${status}`)}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
    </PaywallLayout>
  );
}
