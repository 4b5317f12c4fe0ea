import { failRequests } from '../browser/support/index.js';

async function openEmailStep({ openApp, t }) {
  const page = await openApp();
  await page.getByRole('button', { name: t('common.continue') }).click();
  return page;
}

async function submitEmail(page, t, email) {
  await page.getByLabel(t('signIn.email')).fill(email);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
}

export async function welcomeFilled({ openApp, capture, t }) {
  const page = await openApp();
  await page.getByText(t('language.choose')).waitFor();
  await capture(page, 'welcome');
}

export async function codeFilled({ openApp, capture, t }) {
  const page = await openEmailStep({ openApp, t });
  await capture(page, 'email');
  await submitEmail(page, t, 'someone@bleibe.example');
  await page.getByLabel(t('signIn.code')).fill('402');
  await capture(page, 'code');
  await page.getByLabel(t('signIn.code')).fill('402000');
  await page.getByText(t('errors.invalid_code')).waitFor();
  await capture(page, 'wrong-code');
}

export async function emailErrors({ openApp, capture, t }) {
  const page = await openEmailStep({ openApp, t });
  await submitEmail(page, t, 'someone@bleibe');
  await capture(page, 'malformed');
  await failRequests(page, '/auth/request-code', { status: 503, code: 'mail_unavailable' });
  await submitEmail(page, t, 'someone@bleibe.example');
  await page.getByText(t('errors.mail_unavailable')).waitFor();
  await capture(page, 'mail-unavailable');
}
