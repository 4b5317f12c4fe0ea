import { openTab } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';

async function openApplicationList({ openApp, t }, options) {
  const page = await openApp({ email: logins.seeker, ...options });
  await openTab(page, t, 'Applications');
  return page;
}

async function openApplication({ page, t, status }) {
  await page
    .getByRole('button', { name: t(`applications.status.${status}`) })
    .first()
    .click();
  await page.getByRole('heading', { name: t('applications.timeline') }).waitFor();
}

export async function applicationFilled(context) {
  const { capture, t } = context;
  const page = await openApplicationList(context);
  await page.getByText(t('applications.status.invited')).first().waitFor();
  await capture(page, 'list');
  await openApplication({ page, t, status: 'invited' });
  await page.getByRole('heading', { name: t('applications.yourLetter') }).waitFor();
  await capture(page, 'invited');
  await page.getByRole('button', { name: t('applications.documents.share') }).click();
  await capture(page, 'sharing');
}

export async function applicationLoading(context) {
  const { capture, t } = context;
  const page = await openApplicationList(context);
  await holdRequests(page, /^\/applications\/\d+$/);
  await openApplication({ page, t, status: 'declined' });
  await capture(page, 'loading');
}

export async function applicationOffline(context) {
  const { capture, t } = context;
  const page = await openApplicationList(context);
  await page.getByText(t('applications.status.viewed')).first().waitFor();
  await setOffline(page);
  await openApplication({ page, t, status: 'viewed' });
  await capture(page, 'offline');
}

export async function applicationWithdrawal(context) {
  const { capture, t } = context;
  const page = await openApplicationList(context);
  await openApplication({ page, t, status: 'sent' });
  await page.getByRole('button', { name: t('applications.withdraw.open') }).click();
  await capture(page, 'confirmation');
}

export async function listEmpty(context) {
  const page = await openApplicationList(context, { email: logins.newUser });
  await page.getByText(context.t('applications.empty.title')).waitFor();
  await context.capture(page, 'empty');
}

export async function listError(context) {
  const page = await openApplicationList(context, {
    beforeLoad: (app) => failRequests(app, '/applications'),
  });
  await page.getByText(context.t('common.loadFailed')).waitFor();
  await context.capture(page, 'error');
}

export async function listLoading(context) {
  const page = await openApplicationList(context, {
    beforeLoad: (app) => holdRequests(app, '/applications'),
  });
  await context.capture(page, 'loading');
}
