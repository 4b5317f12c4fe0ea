import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Bubble } from './MessageBubble';
import { useSendAttempt, useSendMessage } from './messageMutations';
import { unsentMessageRemoved } from './unsentMessagesSlice';

/** An own message that is on its way, or that failed and can be sent again or deleted. */
export function UnsentBubble({ message: { applicationId, clientId, text } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { mutate: sendMessage } = useSendMessage(applicationId);
  const attempt = useSendAttempt(clientId);

  if (attempt?.status === 'pending') {
    return <Bubble isOwn text={text} caption={t('threads.sending')} />;
  }
  const texts = attempt?.error
    ? { title: t('threads.notSent'), message: getErrorMessage(t, attempt.error) }
    : { message: t('threads.notSent') };
  return (
    <View className="gap-1.5">
      <Bubble isOwn text={text} />
      <Notice tone="danger" {...texts} className="ms-10">
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            variant="dangerLink"
            size="compact"
            label={t('common.delete')}
            onPress={() => dispatch(unsentMessageRemoved(clientId))}
          />
          <Button
            variant="secondary"
            size="compact"
            label={t('common.retry')}
            isDisabled={!isOnline}
            onPress={() => sendMessage({ clientId, text })}
          />
        </View>
      </Notice>
    </View>
  );
}
