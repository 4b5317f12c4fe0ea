import { openTab, pickDateValue, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

const MESSAGES_ROUTE = /\/messages$/;
const SCAM_TEXT =
  'Ich bin zurzeit im Ausland. Bitte überweisen Sie die Kaution vor der Besichtigung.';
const TYPED_REPLIES = {
  en: 'May I bring a friend who speaks German?',
  ar: 'هل يمكنني إحضار صديقة تتحدث الألمانية؟',
};

async function openApplication({ openApp, t }, { status = 'invited', beforeLoad } = {}) {
  const page = await openApp({ email: logins.seeker, beforeLoad });
  await openTab(page, t, 'Applications');
  await page
    .getByRole('button', { name: t(`applications.status.${status}`) })
    .last()
    .click();
  await page.getByRole('heading', { name: t('applications.yourLetter') }).waitFor();
  return page;
}

function pressThreadLink(page, t) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const unreadLink = getButton(t('threads.unreadCount', { count: 2 }));
  return getButton(t('threads.title')).or(unreadLink).last().click();
}

async function openThread(context, options) {
  const page = await openApplication(context, options);
  await pressThreadLink(page, context.t);
  return page;
}

/** Changes the thread on its way to the app, for states that the demo data lacks. */
function rewriteThread(page, transform) {
  return page.route(MESSAGES_ROUTE, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

function getInput(page, t) {
  return page.getByRole('textbox', { name: t('threads.message'), exact: true });
}

async function openApplicant({ openApp, t }, status, onInbox) {
  const page = await openApp({ email: logins.lister });
  await openTab(page, t, 'MyListings');
  await page
    .getByRole('button', { name: t('ownListings.applicationCount', { count: 24 }) })
    .click();
  await page.getByRole('tab', { name: t(`inbox.status.${status}`) }).click();
  const row = page.getByRole('button', { name: t(`inbox.status.${status}`) }).first();
  await row.waitFor();
  await onInbox?.(page);
  await row.click();
  await page.getByRole('heading', { name: t('inbox.letter') }).waitFor();
  return page;
}

export async function cardFilled({ openApp, capture, t }) {
  const page = await openApp({ email: logins.seeker });
  await openTab(page, t, 'Applications');
  await page.getByRole('button', { name: t('viewings.confirm') }).scrollIntoViewIfNeeded();
  await capture(page, 'card');
}

export async function detailFilled(context) {
  const { capture, t } = context;
  const page = await openApplication(context);
  await capture(page, 'proposed');
  await pressButton(page, t('viewings.confirm'));
  await page.getByRole('button', { name: t('viewings.addToCalendar') }).waitFor();
  await capture(page, 'confirmed');
}

export async function listerFilled(context) {
  const { capture, t } = context;
  const page = await openApplicant(context, 'invited', (inbox) => capture(inbox, 'inbox'));
  await capture(page, 'applicant');
  await pressThreadLink(page, t);
  await getInput(page, t).waitFor();
  await capture(page, 'thread');
}

export async function listerInvitation(context) {
  const { capture, t } = context;
  const page = await openApplicant(context, 'viewed');
  await pressButton(page, t('inbox.reply.invited.open'));
  await pickDateValue(page, t, { label: t('viewings.time'), value: '17:30' });
  await pressButton(page, t('inbox.reply.invited.send'));
  await capture(page, 'date-missing');
}

export async function threadClosed(context) {
  const { capture, t } = context;
  const addWarning = ({ results, ...thread }) => ({
    ...thread,
    canSend: false,
    results: results.map((message) =>
      message === results.find(({ kind, isOwn }) => kind === 'text' && !isOwn)
        ? { ...message, text: SCAM_TEXT, warnings: ['payment_before_viewing', 'lister_abroad'] }
        : message,
    ),
  });
  const page = await openThread(context, { beforeLoad: (app) => rewriteThread(app, addWarning) });
  await page.getByText(t('errors.thread_closed')).waitFor();
  await capture(page, 'closed-with-warning');
}

export async function threadEmpty(context) {
  const page = await openThread(context, { status: 'accepted' });
  await getInput(page, context.t).waitFor();
  await context.capture(page, 'empty');
}

export async function threadError(context) {
  const page = await openThread(context, {
    beforeLoad: (app) => failRequests(app, MESSAGES_ROUTE),
  });
  await page.getByText(context.t('common.loadFailed')).waitFor();
  await context.capture(page, 'error');
}

export async function threadFilled(context) {
  const { capture, language, t } = context;
  const page = await openThread(context);
  await getInput(page, t).waitFor();
  await page
    .getByRole('button', { name: t('translations.show'), exact: true })
    .first()
    .click();
  await capture(page, 'translated');
  await pressButton(page, t('threads.readyReplies.reschedule'));
  await capture(page, 'ready-reply');
  if (language === 'de') return;
  await pressButton(page, t('common.close'));
  await getInput(page, t).fill(TYPED_REPLIES[language] ?? TYPED_REPLIES.en);
  await pressButton(page, t('threads.send'));
  await capture(page, 'german-preview');
}

export async function threadLoading(context) {
  const page = await openThread(context, {
    beforeLoad: (app) => holdRequests(app, MESSAGES_ROUTE),
  });
  await context.capture(page, 'loading');
}

export async function threadUnsent(context) {
  const { capture, t } = context;
  const page = await openThread(context);
  await pressButton(page, t('threads.readyReplies.thank'));
  await failRequests(page, MESSAGES_ROUTE);
  await pressButton(page, t('threads.sendReadyReply'));
  await page.getByText(t('threads.notSent')).waitFor();
  await capture(page, 'failed');
  await setOffline(page);
  await getInput(page, t).fill(`${TYPED_REPLIES.en} `.repeat(3));
  await capture(page, 'offline');
}
