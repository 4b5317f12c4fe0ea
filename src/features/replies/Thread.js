import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { Footer } from '../../components/layout/Footer';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadIntroduction } from './ThreadIntroduction';
import { ViewingStrip } from './ViewingStrip';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function ThreadSkeleton() {
  return (
    <SkeletonGroup className="flex-1 justify-end gap-gap px-gutter pb-24">
      <Skeleton className="h-16 w-3/4 rounded-card" />
      <Skeleton className="h-11 w-1/2 self-end rounded-card" />
      <Skeleton className="h-20 w-2/3 rounded-card" />
    </SkeletonGroup>
  );
}

/** Keeps the composer above the keyboard. It must start at the top of the screen. */
export function ThreadLayout({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** `renderers` are the `renderMenu` and `renderWarning` of `MessageBubble`. */
export function Thread({ application, query, ...renderers }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  // On a small phone, the viewing and the keyboard together leave no room for messages.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { canSend, readyReplies } = query.data.pages[0];
  const { id, role, viewing } = application;
  return (
    <>
      {viewing && !viewing.isPast && !isKeyboardVisible && (
        <View className="border-b border-border bg-surface px-gutter pb-2">
          <ViewingStrip application={application} role={role} />
        </View>
      )}
      <MessageList
        applicationId={id}
        role={role}
        query={query}
        listRef={listRef}
        introduction={<ThreadIntroduction application={application} />}
        {...renderers}
      />
      {canSend ? (
        <Composer
          key={id}
          application={application}
          readyReplies={readyReplies}
          onSent={() => listRef.current.scrollToOffset({ offset: 0 })}
        />
      ) : (
        <Footer>
          <Notice tone="neutral" icon="lock-outline" message={t('errors.thread_closed')} />
        </Footer>
      )}
    </>
  );
}
