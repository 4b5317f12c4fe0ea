// A browser ignores the phone's text size, so these scenarios scale each text and input themselves.
import { openTab, pressButton } from '../browser/support/controls.js';
import { logins } from '../browser/support/index.js';
import { openApplySheet, openFirstListing } from '../browser/support/listingSteps.js';

const TEXT_SCALE = 1.3;

// Runs in the page. Icons and the tab bar's labels keep their size on a phone too.
function scaleText(scale) {
  const selector = '[style*="Rubik"]:not([data-is-scaled], [style*="font-size: 11px"])';
  document.querySelectorAll(selector).forEach(({ style, dataset }) => {
    dataset.isScaled = 'true';
    style.fontSize = `calc(${style.fontSize} * ${scale})`;
    if (style.lineHeight) style.lineHeight = `calc(${style.lineHeight} * ${scale})`;
  });
}

async function captureScaled({ capture }, page, name) {
  await page.waitForLoadState('networkidle');
  await page.evaluate(scaleText, TEXT_SCALE);
  await capture(page, name);
}

export async function seekerFilled(context) {
  const { openApp, t } = context;
  const page = await openApp({ email: logins.seeker });
  await openTab(page, t, 'Applications');
  await page.getByText(t('viewings.confirm'), { exact: true }).waitFor();
  await captureScaled(context, page, 'applications');
  await openTab(page, t, 'Profile');
  await page.getByText(t('documents.kinds.income')).first().waitFor();
  await captureScaled(context, page, 'profile');
  await openTab(page, t, 'Search');
  await page.getByText(t('listings.warm')).first().waitFor();
  await captureScaled(context, page, 'search');
  await pressButton(page, t('search.filters'));
  await captureScaled(context, page, 'filters');
  await pressButton(page, t('common.close'));
  await openFirstListing(page, t);
  await page.getByText(t('priceCheck.scale.fair'), { exact: true }).last().waitFor();
  await captureScaled(context, page, 'detail');
  await page.getByText(t('priceCheck.scale.fair'), { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScaled(context, page, 'price-check');
  await openApplySheet(page, t);
  await captureScaled(context, page, 'apply');
}

export async function listerFilled(context) {
  const { openApp, t } = context;
  const page = await openApp({ email: logins.lister });
  await openTab(page, t, 'MyListings');
  await page.getByText(t('ownListings.states.rejected'), { exact: true }).waitFor();
  await captureScaled(context, page, 'my-listings');
  await pressButton(page, t('listingForm.newTitle'));
  await page.getByText(t('listingForm.type')).waitFor();
  await captureScaled(context, page, 'form');
}
