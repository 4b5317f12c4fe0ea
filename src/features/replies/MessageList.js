import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { getPageResults } from '../../api/pagination';
import { NextPageStatus } from '../../components/layout/PagedList';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { MessageBubble } from './MessageBubble';
import { useMarkMessagesRead } from './messageMutations';
import { UnsentBubble } from './UnsentBubble';
import { useUnsentMessages } from './useUnsentMessages';
import { ViewingStep } from './ViewingStep';

// Each party generates its own ids. The key stays when an unsent message becomes a sent one.
const getMessageKey = ({ isOwn = true, clientId }) => `${isOwn}:${clientId}`;

function DayHeading({ createdAt }) {
  const { formatDate } = useFormatters();
  return (
    <Text variant="caption" weight="medium" color="muted" className="pt-1 text-center">
      {formatDate(createdAt, { weekday: 'long' })}
    </Text>
  );
}

function MessageRow({ message, olderMessage, timeZone, ...bubbleProps }) {
  if (!message.id) return <UnsentBubble message={message} />;
  const startsDay = !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt);
  return (
    <>
      {startsDay && <DayHeading createdAt={message.createdAt} />}
      {message.kind === 'text' ? (
        <MessageBubble message={message} {...bubbleProps} />
      ) : (
        <ViewingStep message={message} timeZone={timeZone} />
      )}
    </>
  );
}

/**
 * The thread, with the newest message at the bottom and `introduction` above the oldest. An inverted
 * list stays at the newest message when the keyboard opens, and FlashList 2 has none.
 */
export function MessageList({ applicationId, query, listRef, introduction, ...bubbleProps }) {
  const sentMessages = useMemo(() => getPageResults(query.data), [query.data]);
  const unsentMessages = useUnsentMessages({ applicationId, messages: sentMessages });
  const messages = [...unsentMessages, ...sentMessages];
  const { timeZone } = query.data.pages[0];
  useMarkMessagesRead({ applicationId, messages: sentMessages });

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      // Android's default, true, breaks the selection of text in rows.
      removeClippedSubviews={false}
      data={messages}
      keyExtractor={getMessageKey}
      renderItem={({ item, index }) => (
        <View className="gap-gap px-gutter pb-gap">
          <MessageRow
            message={item}
            olderMessage={messages[index + 1]}
            timeZone={timeZone}
            {...bubbleProps}
          />
        </View>
      )}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : introduction}
      onEndReached={loadOlderMessages}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
