import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';
import { openFirstListing } from '../browser/support/listingSteps.js';

const REPORTS_ROUTE = '/moderation/reports';
const SCAM_TEXT = 'Bitte überweisen Sie die Kaution vorab. Den Schlüssel schicke ich per Post.';
const REASON = 'Sie haben Geld vor der Besichtigung verlangt.';

async function openReports({ openApp, t }, beforeLoad) {
  const page = await openApp({ email: logins.moderator, beforeLoad });
  await openTab(page, t, 'Review');
  await page.getByRole('tab', { name: t('reports.queueTab') }).click();
  return page;
}

/** Returns the size and the first applicant of the demo lister's newest inbox. */
async function findInbox(listerApi) {
  const { results: listings } = await listerApi.get('/account/listings?state=published');
  const { id, applicationCount } = listings[0];
  const { results: applications } = await listerApi.get(`/listings/${id}/applications`);
  return { applicationCount, applicant: applications[0].applicant };
}

async function openBlocks({ openApp, t }, beforeLoad) {
  const page = await openApp({ email: logins.lister, beforeLoad });
  await openTab(page, t, 'Profile');
  await pressButton(page, t('blocks.title'));
  return page;
}

export async function blockError({ openApp, capture, t }) {
  const page = await openBlocks({ openApp, t }, (newPage) => failRequests(newPage, '/blocks'));
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page);
}

export async function blockLoading({ openApp, capture, t }) {
  await capture(await openBlocks({ openApp, t }, (newPage) => holdRequests(newPage, '/blocks')));
}

export async function blockFilled({ openApp, capture, t, signIn }) {
  const { applicant, applicationCount } = await findInbox(await signIn(logins.lister));
  const page = await openApp({ email: logins.lister });
  await openTab(page, t, 'MyListings');
  await page
    .getByRole('button', { name: t('ownListings.applicationCount', { count: applicationCount }) })
    .click();
  await page.getByRole('button', { name: applicant.displayName }).first().click();
  await pressButton(page, t('safety.menu'));
  await capture(page, 'menu');
  await pressButton(page, t('blocks.block'));
  await page.getByText(t('blocks.confirmMessage')).waitFor();
  await capture(page, 'confirmation');
  await pressButton(page, t('blocks.confirm'));
  await page.getByText(t('blocks.confirmMessage')).waitFor({ state: 'hidden' });
  await capture(page, 'blocked');

  const profilePage = await openBlocks({ openApp, t });
  await profilePage.getByText(applicant.displayName).waitFor();
  await capture(profilePage, 'list');
  await pressButton(profilePage, t('blocks.unblockName', { name: applicant.displayName }));
  await profilePage.getByText(t('blocks.empty')).waitFor();
  await capture(profilePage, 'empty');
}

export async function queueEmpty({ openApp, capture, t }) {
  const json = { results: [], nextCursor: null, totalCount: 0 };
  const page = await openReports({ openApp, t }, (newPage) =>
    newPage.route(`**${REPORTS_ROUTE}`, (request) => request.fulfill({ json })),
  );
  await page.getByText(t('reports.empty')).waitFor();
  await capture(page, 'empty');
}

export async function queueError({ openApp, capture, t }) {
  const page = await openReports({ openApp, t }, (newPage) => failRequests(newPage, REPORTS_ROUTE));
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture(page, 'error');
}

export async function queueFilled({ openApp, capture, t }) {
  const page = await openReports({ openApp, t });
  await page.getByText(t('reports.reporterComment')).first().waitFor();
  await capture(page, 'reports');
  await pressButton(page, t('reports.decisions.take_down.button'));
  await capture(page, 'takedown');
}

export async function queueLoading({ openApp, capture, t }) {
  const page = await openReports({ openApp, t }, (newPage) => holdRequests(newPage, REPORTS_ROUTE));
  await capture(page, 'loading');
}

export async function reportFilled({ openApp, capture, t }) {
  const page = await openApp({ email: logins.seeker });
  await openFirstListing(page, t);
  await page.getByRole('button', { name: t('reports.titles.listing') }).waitFor();
  await capture(page, 'listing');
  await pressButton(page, t('reports.titles.listing'));
  await page.getByRole('radio', { name: t('reports.reasons.other') }).click();
  await pressButton(page, t('reports.send'));
  await page.getByText(t('fieldErrors.required')).waitFor();
  await capture(page, 'comment-missing');
  await setOffline(page);
  await capture(page, 'offline');
}

export async function signalsFilled({ openApp, capture, t }) {
  const page = await openApp({ email: logins.moderator });
  await openTab(page, t, 'Review');
  await page.getByRole('button', { name: t('verdicts.unusually_low') }).click();
  await page.getByText(t('signals.title')).waitFor();
  await capture(page, 'scam', { height: 1100 });
  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: t('review.edited') }).click();
  await page.getByText(t('signals.changes.title')).waitFor();
  await capture(page, 'edit', { height: 1500 });
}

export async function suspension({ openApp, capture, t, signIn }) {
  const [lister, seeker, moderator] = await Promise.all(
    [logins.lister, logins.plusSeeker, logins.moderator].map(signIn),
  );
  const { results: listings } = await lister.get('/account/listings?state=published');
  const { id } = await seeker.post('/applications', {
    listingId: listings[0].id,
    letterDe: (await seeker.get(`/listings/${listings[0].id}/standard-letter`)).letterDe,
    letterSource: 'manual',
    sharedDocIds: [],
  });
  await lister.patch(`/applications/${id}`, { status: 'invited' });
  await lister.post(`/applications/${id}/messages`, { clientId: 'scam', text: SCAM_TEXT });

  const page = await openApp({ email: logins.plusSeeker });
  await openTab(page, t, 'Applications');
  await page
    .getByRole('button', { name: t('applications.status.invited') })
    .first()
    .click();
  await page
    .getByRole('button', { name: t('threads.unreadCount', { count: 1 }) })
    .last()
    .click();
  await page.getByText(t('signals.warningTitle')).waitFor();
  await capture(page, 'message-warning');
  await pressButton(page, t('common.back'));

  const subject = { subjectType: 'application', subjectId: id };
  const report = await seeker.post('/reports', { ...subject, reason: 'scam' });
  await moderator.post(`${REPORTS_ROUTE}/${report.id}/suspend`, { reason: REASON });
  await page.getByText(t('safety.takedownTitle')).last().waitFor();
  await capture(page, 'takedown-warning');

  const listerPage = await openApp({ email: logins.lister });
  await openTab(listerPage, t, 'MyListings');
  await listerPage.getByText(t('ownListings.takenDown')).first().waitFor();
  await capture(listerPage, 'own-listings');
  await openTab(listerPage, t, 'Profile');
  await capture(listerPage, 'profile', { height: 1600 });
  const download = listerPage.waitForEvent('download');
  await listerPage.getByRole('button', { name: t('safety.export') }).click();
  await download;
}
