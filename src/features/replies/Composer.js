import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createMessageBodyTextMax as MAX_TEXT_LENGTH } from '../../api/generated/schemas';
import { Chip, ChipRow } from '../../components/Chip';
import { Notice } from '../../components/feedback/Notice';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Footer } from '../../components/layout/Footer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { GermanPreviewSheet } from './GermanPreviewSheet';
import { useComposer } from './useComposer';

export function Composer({ application, readyReplies, onSent }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const composer = useComposer({ application, onSent });
  const { text, isTranslated } = composer;
  const isEmpty = text.trim() === '';
  const isTooLong = text.trim().length > MAX_TEXT_LENGTH;
  return (
    <>
      {isEmpty && readyReplies.length > 0 && (
        <ChipRow>
          {readyReplies.map((readyReply) => (
            <Chip
              key={readyReply.topic}
              label={t(`threads.readyReplies.${readyReply.topic}`)}
              onPress={() => composer.previewReadyReply(readyReply)}
            />
          ))}
        </ChipRow>
      )}
      <Footer>
        {isTooLong && (
          <Notice
            tone="danger"
            message={t('fieldErrors.text_too_long', { limit: MAX_TEXT_LENGTH })}
          />
        )}
        <View className="flex-row items-end gap-2">
          <Input
            multiline
            label={t('threads.message')}
            placeholder={isTranslated ? t('threads.anyLanguage') : t('threads.message')}
            value={text}
            isInvalid={isTooLong}
            onChangeText={composer.changeText}
            className="max-h-32 flex-1"
          />
          <IconButton
            variant="primary"
            icon="send"
            label={t('threads.send')}
            isDisabled={isEmpty || isTooLong || !isOnline}
            onPress={composer.submitText}
          />
        </View>
      </Footer>
      <GermanPreviewSheet applicationId={application.id} {...composer.previewProps} />
    </>
  );
}
