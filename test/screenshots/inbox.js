import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

const INBOX_ROUTE = /^\/listings\/\d+\/applications$/;
const APPLICATION_ROUTE = /^\/applications\/\d+$/;
const SEEDED_APPLICATION_COUNT = 24;

async function openInbox({ openApp, t }, beforeLoad) {
  const page = await openApp({ email: logins.lister, beforeLoad });
  await openTab(page, t, 'MyListings');
  const name = t('ownListings.applicationCount', { count: SEEDED_APPLICATION_COUNT });
  await page.getByRole('button', { name }).click();
  return page;
}

async function openFirstNewRow(page, t) {
  await page.getByText(t('inbox.priority')).first().waitFor();
  await page
    .getByRole('button', { name: t('inbox.status.sent') })
    .first()
    .click();
  await page.getByRole('heading', { name: t('inbox.letter') }).waitFor();
}

async function openNewApplicant(context) {
  const page = await openInbox(context);
  await openFirstNewRow(page, context.t);
  return page;
}

/** Changes the inbox's rows on their way to the app, for states that the demo data lacks. */
function rewriteRows(page, transform) {
  return page.route(
    ({ pathname }) => INBOX_ROUTE.test(pathname),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: transform(await response.json()) });
    },
  );
}

async function openApplicantWith(context, beforeLoad) {
  const page = await openInbox(context, beforeLoad);
  await page
    .getByRole('button', { name: context.t('inbox.priority') })
    .first()
    .click();
  return page;
}

export async function applicantError(context) {
  const page = await openApplicantWith(context, (app) => failRequests(app, APPLICATION_ROUTE));
  await page.getByText(context.t('common.loadFailed')).waitFor();
  await context.capture(page);
}

export async function applicantLoading(context) {
  const page = await openApplicantWith(context, (app) => holdRequests(app, APPLICATION_ROUTE));
  await context.capture(page);
}

export async function applicantFilled(context) {
  const { capture, t } = context;
  const page = await openNewApplicant(context);
  await pressButton(page, t('inbox.reply.invited.open'));
  await page.getByLabel(t('inbox.reply.note')).fill('Bitte bei Schneider klingeln.');
  await pressButton(page, t('inbox.reply.invited.send'));
  await page.getByLabel(t('inbox.reply.note')).waitFor({ state: 'hidden' });
  await pressButton(page, t('common.back'));
  await openFirstNewRow(page, t);
  await capture(page, 'profile');
  await pressButton(page, t('inbox.reply.invited.open'));
  await capture(page, 'invitation');
  await setOffline(page);
  await capture(page, 'offline');
}

export async function applicantReplied(context) {
  const { capture, t } = context;
  const page = await openNewApplicant(context);
  await pressButton(page, t('inbox.reply.accepted.open'));
  await pressButton(page, t('inbox.reply.accepted.send'));
  await page.getByText(t('ownListings.closeTitle')).waitFor();
  await capture(page, 'closeOffer');
}

export async function applicantWithdrawn(context) {
  const { capture, t } = context;
  const page = await openInbox(context);
  await page.getByRole('tab', { name: t('inbox.status.withdrawn') }).click();
  await page.getByRole('button', { name: t('inbox.status.withdrawn') }).click();
  await page.getByRole('heading', { name: t('inbox.letter') }).waitFor();
  await capture(page);
}

export async function inboxEmpty(context) {
  const page = await openInbox(context, (app) =>
    rewriteRows(app, ({ counts }) => ({
      results: [],
      nextCursor: null,
      counts: { ...counts, all: 0 },
    })),
  );
  await page.getByText(context.t('inbox.empty.message')).waitFor();
  await context.capture(page);
}

export async function inboxError(context) {
  const page = await openInbox(context, (app) => failRequests(app, INBOX_ROUTE));
  await page.getByText(context.t('common.loadFailed')).waitFor();
  await context.capture(page);
}

export async function inboxFilled(context) {
  const { capture, t } = context;
  const page = await openInbox(context);
  await page.getByText(t('inbox.priority')).first().waitFor();
  await capture(page, 'list');
  await pressButton(page, t('inbox.selection.start'));
  await pressButton(page, t('inbox.selection.all'));
  await page.getByText(t('inbox.selection.none')).waitFor();
  await capture(page, 'selection');
  await page
    .getByRole('checkbox', { name: t('inbox.status.invited') })
    .first()
    .click();
  await page.getByRole('button', { name: /\(.+\)$/ }).click();
  await page.getByText(t('inbox.reply.declined.message')).waitFor();
  await capture(page, 'confirmation');
}

export async function inboxLoading(context) {
  await context.capture(await openInbox(context, (app) => holdRequests(app, INBOX_ROUTE)));
}

export async function inboxOfflineWithLongNames(context) {
  const longAnswers = {
    displayName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff',
    occupation: 'Fachangestellte für Medien- und Informationsdienste in Teilzeit',
  };
  const page = await openInbox(context, (app) =>
    rewriteRows(app, ({ results: [first, second, ...otherRows], ...pageFields }) => ({
      ...pageFields,
      results: [
        { ...first, applicant: { ...first.applicant, ...longAnswers } },
        { ...second, applicant: null },
        ...otherRows,
      ],
    })),
  );
  await page.getByText(longAnswers.displayName).waitFor();
  await setOffline(page);
  await context.capture(page);
}
