import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GermanText } from '../../components/GermanText';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReplyTranslation } from '../translations/translationQueries';
import { TranslationResult } from '../translations/TranslationResult';

function renderGermanText(text) {
  return (
    <GermanText variant="label" weight="regular">
      {text}
    </GermanText>
  );
}

function Comparison({ ownHeading, ownText, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="gap-1.5 p-3.5">
        <Text variant="caption" weight="medium" color="muted">
          {t('letters.germanHeading')}
        </Text>
        {children}
      </View>
      {ownText && (
        <View className="gap-1.5 border-t border-border bg-page p-3.5">
          <Text variant="caption" weight="medium" color="muted-strong">
            {ownHeading}
          </Text>
          <Text color="muted-strong">{ownText}</Text>
        </View>
      )}
    </Card>
  );
}

function SendButton({ text, onSend, ...buttonProps }) {
  const isOnline = useIsOnline();
  return <Button isDisabled={!isOnline || !text} onPress={() => onSend(text)} {...buttonProps} />;
}

function TypedReplyPreview({ applicationId, text, onSend }) {
  const { t } = useTranslation();
  const query = useReplyTranslation({ applicationId, text });
  const footer = (
    <>
      <SendButton icon="send" label={t('threads.sendGerman')} text={query.data} onSend={onSend} />
      <SendButton variant="link" label={t('threads.sendOriginal')} text={text} onSend={onSend} />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <Comparison ownHeading={t('threads.ownText')} ownText={text}>
        <TranslationResult query={query}>{renderGermanText}</TranslationResult>
      </Comparison>
      <Text variant="caption" color="muted">
        {t('translations.heading')}
      </Text>
    </SheetBody>
  );
}

function ReadyReplyPreview({ readyReply: { textDe, meaning }, onSend }) {
  const { t } = useTranslation();
  const footer = (
    <SendButton icon="send" label={t('threads.sendReadyReply')} text={textDe} onSend={onSend} />
  );
  return (
    <SheetBody footer={footer}>
      <Comparison ownHeading={t('threads.meaning')} ownText={meaning}>
        {renderGermanText(textDe)}
      </Comparison>
    </SheetBody>
  );
}

/** Shows the German of `reply`, a `{ text }` or a `{ readyReply }`, before it is sent. */
export function GermanPreviewSheet({ applicationId, reply, onSend, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('threads.previewTitle')} {...sheetProps}>
      {reply.readyReply ? (
        <ReadyReplyPreview readyReply={reply.readyReply} onSend={onSend} />
      ) : (
        <TypedReplyPreview applicationId={applicationId} text={reply.text} onSend={onSend} />
      )}
    </Sheet>
  );
}
