// The screens to look at in every language: `npm run screenshots -- mainScreens/ --language tr,fa`.
import { openTab, pressButton } from '../browser/support/controls.js';
import { logins } from '../browser/support/index.js';
import { openApplySheet, openFirstListing } from '../browser/support/listingSteps.js';

export async function listing({ openApp, capture, t }) {
  const page = await openApp({ email: logins.seeker });
  await page.getByText(t('listings.warm')).first().waitFor();
  await capture(page, 'search');
  await pressButton(page, t('search.filters'));
  await capture(page, 'filters');
  await pressButton(page, t('common.close'));
  await openFirstListing(page, t);
  await capture(page, 'detail');
  await page.getByText(t('priceCheck.scale.fair'), { exact: true }).last().scrollIntoViewIfNeeded();
  await capture(page, 'price-check');
  await openApplySheet(page, t);
  await capture(page, 'apply');
}

export async function profile({ openApp, capture, t }) {
  const page = await openApp({ email: logins.moderator });
  await openTab(page, t, 'Profile');
  await page.getByText(t('documents.kinds.income')).first().waitFor();
  await capture(page, 'six-tabs');
}
