import { openTab, pressButton } from '../browser/support/controls.js';
import { failRequests, logins, restoreRequests, setOffline } from '../browser/support/index.js';

async function openPaywall({ openApp, t }, email) {
  const page = await openApp({ email });
  await openTab(page, t, 'Profile');
  await page.getByRole('button', { name: t('billing.title') }).click();
  return page;
}

export async function activePlan(context) {
  const page = await openPaywall(context, logins.plusSeeker);
  await page.getByText(context.t('billing.titles.active')).waitFor();
  await context.capture(page, 'active');
}

export async function offersFilled(context) {
  const page = await openPaywall(context, logins.seeker);
  await page.getByText(context.t('billing.terms')).waitFor();
  await context.capture(page, 'offers');
}

export async function offline(context) {
  const page = await openPaywall(context, logins.seeker);
  await setOffline(page);
  await page.getByText(context.t('billing.offline')).waitFor();
  await context.capture(page);
}

export async function purchaseStates(context) {
  const { capture, t } = context;
  const page = await openPaywall(context, 'buyer@bleibe.example');
  const pressBuy = () => pressButton(page, /9[.,]99/);

  async function captureText(key, name) {
    await page.getByText(t(key)).waitFor();
    await capture(page, name);
  }

  await pressButton(page, t('billing.restore'));
  await captureText('billing.notices.nothingToRestore', 'nothing-to-restore');
  await pressBuy();
  await captureText('billing.titles.pending', 'pending');
  await pressButton(page, 'Fail purchase');
  await captureText('billing.titles.failed', 'failed');
  await pressButton(page, t('common.retry'));
  await pressBuy();
  await pressButton(page, 'Report store unavailable');
  await captureText('billing.titles.unavailable', 'unavailable');
  await pressButton(page, t('common.retry'));
  await failRequests(page, '/billing/purchases');
  await pressBuy();
  await pressButton(page, 'Complete purchase');
  await captureText('billing.titles.unreported', 'unreported');
  await restoreRequests(page);
  await pressButton(page, t('common.retry'));
  await captureText('billing.titles.confirmed', 'confirmed');
}
