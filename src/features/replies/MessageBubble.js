import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { Translation } from '../translations/Translation';
import { useIsReplyTranslated } from './useIsReplyTranslated';

// A message can be in any language, whatever the app's is.
const messageTextStyle = { writingDirection: 'auto' };

/** `children` follow the text inside the bubble, `menu` is beside it and `caption` below it. */
export function Bubble({ text, isOwn, caption, menu, children }) {
  const { t } = useTranslation();
  return (
    <View className={clsx('gap-1', isOwn ? 'items-end ps-10' : 'items-start')}>
      <View className={clsx('max-w-full flex-row items-center', !isOwn && !menu && 'pe-10')}>
        <View
          className={clsx(
            'shrink rounded-card border px-3.5 py-2.5',
            isOwn ? 'border-brand-soft bg-brand-tint' : 'border-border bg-surface',
          )}
        >
          <Text
            selectable
            variant="label"
            weight="regular"
            aria-label={isOwn ? t('threads.ownMessage', { text }) : undefined}
            style={messageTextStyle}
          >
            {text}
          </Text>
          {children}
        </View>
        {menu}
      </View>
      {caption && (
        <Text variant="caption" color="muted" className="px-1">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** `renderMenu` and `renderWarning` take the message, and are called for a received one only. */
export const MessageBubble = memo(function MessageBubble({
  message,
  role,
  renderMenu,
  renderWarning,
}) {
  const { formatTime } = useFormatters();
  const { id, text, isOwn, createdAt } = message;
  const isReplyTranslated = useIsReplyTranslated(role);
  const translation = <Translation sourceKind="message" sourceId={id} text={text} />;
  if (isOwn) {
    return (
      <Bubble isOwn text={text} caption={formatTime(createdAt)}>
        {isReplyTranslated && translation}
      </Bubble>
    );
  }
  return (
    <View className="gap-1.5">
      <Bubble text={text} caption={formatTime(createdAt)} menu={renderMenu?.(message)}>
        {translation}
      </Bubble>
      {renderWarning?.(message)}
    </View>
  );
});
