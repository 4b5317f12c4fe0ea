import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';

/** One entry of `useUploadQueue`: its progress, or why it failed. The handlers take its id. */
export function UploadRow({ upload: { id, file, progress, error }, onRetry, onRemove }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fileName = file.name;

  if (error) {
    return (
      <Notice
        tone="danger"
        title={t('uploads.failed', { fileName })}
        message={getErrorMessage(t, error)}
      >
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="compact"
            label={t('common.retry')}
            isDisabled={!isOnline}
            onPress={() => onRetry(id)}
          />
          <Button
            variant="dangerLink"
            size="compact"
            label={t('uploads.remove')}
            onPress={() => onRemove(id)}
          />
        </View>
      </Notice>
    );
  }

  const label = t('uploads.inProgress', { fileName });
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1.5">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {label}
        </Text>
        <ProgressBar progress={progress} label={label} />
      </View>
      <IconButton
        icon="close"
        color="muted"
        label={t('uploads.cancel', { fileName })}
        onPress={() => onRemove(id)}
        className="-me-2"
      />
    </View>
  );
}
