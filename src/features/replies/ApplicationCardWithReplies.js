import { memo } from 'react';

import { ApplicationCard } from '../applications/ApplicationCard';
import { ThreadLink } from './ThreadLink';
import { ViewingStrip } from './ViewingStrip';

/** A card of the seeker's list, with its upcoming viewing and its unread messages. */
export const ApplicationCardWithReplies = memo(function ApplicationCardWithReplies({
  application,
}) {
  const { viewing, unreadMessageCount } = application;
  const hasUpcomingViewing = viewing !== null && !viewing.isPast;
  const hasUnreadMessages = unreadMessageCount > 0;
  const footer = (hasUpcomingViewing || hasUnreadMessages) && (
    <>
      {hasUpcomingViewing && <ViewingStrip application={application} role="seeker" />}
      {hasUnreadMessages && (
        <ThreadLink application={application} variant="secondary" size="compact" />
      )}
    </>
  );
  return <ApplicationCard application={application} footer={footer} />;
});
