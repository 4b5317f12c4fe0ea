import { pressButton } from '../browser/support/controls.js';
import {
  failRequests,
  holdRequests,
  logins,
  restoreRequests,
  setOffline,
} from '../browser/support/index.js';
import {
  generateLetter,
  openApplySheet,
  openFirstListing,
  sendApplication,
} from '../browser/support/listingSteps.js';

async function openSheet({ openApp, t }, email = logins.seeker) {
  const page = await openApp({ email });
  await openFirstListing(page, t);
  await openApplySheet(page, t);
  return page;
}

export async function failures(context) {
  const { capture, t } = context;
  const page = await openSheet(context);
  await failRequests(page, '/letters', { status: 503, code: 'letter_timeout' });
  await pressButton(page, t('letters.write'));
  await page.getByText(t('errors.letter_timeout')).waitFor();
  await capture(page, 'writer-failed');
  await restoreRequests(page);
  await holdRequests(page, '/letters');
  await pressButton(page, t('letters.write'));
  await capture(page, 'writing');
  await setOffline(page);
  await page.getByText(t('apply.offline')).last().waitFor();
  await capture(page, 'offline');
}

export async function letterFilled(context) {
  const { capture, t } = context;
  const page = await openSheet(context);
  await capture(page, 'standard');
  const documentsRow = page.getByRole('button', { name: t('apply.idPrivate') });
  await documentsRow.click();
  await capture(page, 'documents');
  await documentsRow.click();
  await page.getByLabel(t('letters.note')).fill('I work ten minutes away and love the area.');
  await capture(page, 'note');
  await generateLetter(page, t);
  await page.getByText(t('letters.germanHeading')).click();
  await page.getByLabel(t('letters.germanLetter')).pressSequentially(' ');
  await capture(page, 'editor');
  await pressButton(page, t('common.done'));
  await page.getByRole('button', { name: t('letters.expand') }).scrollIntoViewIfNeeded();
  await capture(page, 'edited');
}

export async function sent(context) {
  const { capture, t } = context;
  const page = await openSheet(context, logins.plusSeeker);
  await sendApplication(page, t);
  await capture(page, 'success');
  await pressButton(page, t('common.done'));
  await page.getByText(t('apply.sent'), { exact: true }).waitFor({ state: 'hidden' });
  await capture(page, 'applied');
}
