import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, holdRequests, logins, setOffline } from '../browser/support/index.js';
import { openFirstListing } from '../browser/support/listingSteps.js';

const TEXT_FILE = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('notes') };

async function openProfile({ openApp, t }, options) {
  const page = await openApp(options);
  await openTab(page, t, 'Profile');
  return page;
}

async function pickFile(page, t, kind) {
  await pressButton(page, t(`documents.kinds.${kind}`), { exact: false });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('uploads.sources.files'), { exact: false });
  await (await fileChooser).setFiles(TEXT_FILE);
}

export async function completeFilled(context) {
  const { capture, t } = context;
  const page = await openProfile(context, { email: logins.seeker });
  await page.getByText(t('profile.ready')).waitFor();
  await capture(page, 'profile', { height: 1100 });
  await pressButton(page, t('documents.kinds.income'), { exact: false });
  await capture(page, 'documents');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('settings.deleteAccount'), { exact: false });
  await capture(page, 'delete-account');
}

export async function newUserFilled(context) {
  const { capture, t } = context;
  const page = await openProfile(context, { email: `${crypto.randomUUID()}@bleibe.example` });
  await page.getByText(t('profile.welcome')).waitFor();
  await capture(page, 'empty');
  await pressButton(page, t('profile.work.title'), { exact: false });
  await page.getByLabel(t('profile.work.name')).fill('Олена');
  await page.getByLabel(t('profile.work.occupation')).fill('Nurse');
  await page.getByLabel(t('profile.work.income')).fill('3.300');
  await pressButton(page, t('profile.saveAndContinue'));
  await page.getByText(t('fieldErrors.name_not_latin')).last().waitFor();
  await capture(page, 'work');
  await page.getByLabel(t('profile.work.name')).fill('Olena Kovalenko');
  await pressButton(page, t('profile.saveAndContinue'));
  await pressButton(page, t('form.increase', { label: t('profile.household.adults') }));
  await capture(page, 'household');
}

export async function offlineEdits(context) {
  const { capture, t } = context;
  const page = await openProfile(context, { email: logins.plusSeeker });
  await pressButton(page, t('profile.work.title'), { exact: false });
  await setOffline(page);
  await page.getByLabel(t('profile.work.name')).fill('Олександра Володимирівна Коваленко-Шевченко');
  await pressButton(page, t('common.save'));
  await page.getByText(t('profile.pending')).waitFor();
  await capture(page, 'pending');
  await pressButton(page, t('settings.signOut'), { exact: false });
  await capture(page, 'sign-out');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('documents.kinds.credit'), { exact: false });
  await capture(page, 'documents');
  await pressButton(page, t('common.close'));
  await setOffline(page, false);
  await page.getByText(t('profile.refused')).waitFor();
  await page.getByText(t('profile.hasUnsentEdits')).scrollIntoViewIfNeeded();
  await capture(page, 'refused');
}

export async function overListingFilled({ openApp, capture, t }) {
  const page = await openApp({ email: logins.newUser });
  await openFirstListing(page, t);
  await pressButton(page, t('apply.completeProfile'));
  await page.getByText(t('profile.welcome')).waitFor();
  await capture(page, 'complete-profile');
}

export async function requestStates(context) {
  const { capture, t } = context;
  const loadingPage = await openProfile(context, {
    email: logins.newUser,
    beforeLoad: (page) => holdRequests(page, '/profile'),
  });
  await capture(loadingPage, 'loading');
  const errorPage = await openProfile(context, {
    email: logins.newUser,
    beforeLoad: (page) => failRequests(page, '/profile'),
  });
  await errorPage.getByText(t('common.loadFailed')).waitFor();
  await capture(errorPage, 'error');
  await pressButton(errorPage, t('settings.language'), { exact: false });
  await capture(errorPage, 'language');
}

export async function uploads(context) {
  const { capture, t } = context;
  const page = await openProfile(context, { email: logins.newUser });
  await pickFile(page, t, 'id');
  await page.getByText(t('errors.unsupported_file_type')).waitFor();
  await holdRequests(page, '/media');
  await pickFile(page, t, 'income');
  await page.getByText(t('uploads.inProgress', { fileName: TEXT_FILE.name })).waitFor();
  await capture(page, 'failed-and-running');
}
