import { applyStatus } from '../../fixtures/applications';
import { createMessage, createViewing, READY_REPLIES, TRANSLATIONS } from '../../fixtures/replies';
import { createPage, findById } from '../responses';

const MESSAGE_PAGE_SIZE = 30;

function listMessages({ params, query, state }) {
  const { role, status } = findById(state.applications, params.application_id);
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + MESSAGE_PAGE_SIZE;
  return createPage([...state.messages].reverse().slice(startIndex, endIndex), {
    nextCursor: endIndex < state.messages.length ? String(endIndex) : null,
    canSend: status === 'invited',
    timeZone: 'Europe/Berlin',
    readyReplies: role === 'seeker' ? READY_REPLIES : [],
  });
}

function storeMessage({ body, state }) {
  const message = createMessage({ ...body, id: String(state.messages.length + 1), isOwn: true });
  state.messages.push(message);
  return message;
}

function markMessagesRead({ params, state }) {
  findById(state.applications, params.application_id).unreadMessageCount = 0;
  state.messages.forEach((message) => Object.assign(message, { isUnread: false }));
}

function proposeViewing({ params, body: { date, time, listerNote }, state }) {
  const application = findById(state.applications, params.application_id);
  if (application.status !== 'invited') applyStatus(application, { status: 'invited', listerNote });
  application.viewing = createViewing({ startsAt: `${date}T${time}:00+01:00` });
  return application;
}

function answerViewing({ params, body, state }) {
  const application = findById(state.applications, params.application_id);
  application.viewing.status = body.status;
  return application;
}

/** `state.messages` is one thread, the oldest message first. */
export const repliesResource = {
  createState: () => ({ messages: [] }),
  handlers: {
    listMessages,
    createMessage: storeMessage,
    markMessagesRead,
    proposeViewing,
    answerViewing,
    createTranslation: () => ({ translation: TRANSLATIONS.english }),
    translateReply: () => ({ translation: TRANSLATIONS.german }),
  },
};
