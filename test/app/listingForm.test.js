import { screen, waitFor } from '@testing-library/react-native';

import { moveMap } from '../fakeMapView';
import { BERLIN, VIENNA } from '../fixtures/cities';
import { createListing } from '../fixtures/listings';
import { navigateTo, setNetworkConnected } from '../renderApp';
import { chooseOption, fillField, pressButton } from '../steps/controls';
import { fillListingForm, renderListingForm, renderNewListingForm } from '../steps/lister';
import { waitUntilStored } from '../steps/storage';

const PURKERSDORF = { ...VIENNA, id: '2767972', name: 'Purkersdorf', localizedName: 'Purkersdorf' };
const PLACES_OF_1140 = [
  { postcode: '1140', city: VIENNA, district: 'Penzing', lat: 48.2, lng: 16.28 },
  { postcode: '1140', city: PURKERSDORF, district: null, lat: 48.2, lng: 16.18 },
];

async function saveDraft(api, operationId = 'createListing') {
  await pressButton('Save draft');
  await screen.findByText('Draft saved.');
  return api.getRequests(operationId)[0].body;
}

describe('address', () => {
  test('fills in the city and the district from the postcode', async () => {
    await renderNewListingForm();

    await fillField('Postcode', ' 12043 ');

    expect(await screen.findByText('Berlin')).toBeOnTheScreen();
    expect(screen.getByLabelText('District (optional)')).toHaveDisplayValue('Neukölln');
  });

  test('lets the lister choose among the places of a postcode', async () => {
    const { api } = await renderNewListingForm({ postcodePlaces: PLACES_OF_1140 });
    await chooseOption('Austria');
    await fillField('Postcode', '1140');

    await chooseOption('Purkersdorf');

    expect(await saveDraft(api)).toMatchObject({ cityId: '2767972', district: null });
  });

  test('takes a chosen city for an unknown postcode', async () => {
    const { api } = await renderNewListingForm({ postcodePlaces: [] });
    await fillField('Postcode', '10999');

    await pressButton('Choose a city');
    await pressButton(/Berlin/);

    expect(await saveDraft(api)).toMatchObject({ postcode: '10999', cityId: BERLIN.id });
  });

  test('checks the postcode again when the country changes', async () => {
    await renderNewListingForm();
    await fillField('Postcode', '1140');
    await screen.findByText('A German postcode has 5 digits.');

    await chooseOption('Austria');

    expect(screen.queryByText('A German postcode has 5 digits.')).toBeNull();
  });

  test('applies the German postcode rule again after a change back to Germany', async () => {
    await renderNewListingForm();
    await chooseOption('Austria');
    await fillField('Postcode', '1140');

    await chooseOption('Germany');

    expect(await screen.findByText('A German postcode has 5 digits.')).toBeOnTheScreen();
  });

  test('sends the moved pin', async () => {
    const { api } = await renderListingForm();

    await pressButton('Move the pin');
    await moveMap({ lat: 52.5, lng: 13.44 });
    await pressButton('Use this position');

    expect(await saveDraft(api, 'updateListing')).toMatchObject({
      lat: expect.closeTo(52.5),
      lng: expect.closeTo(13.44),
    });
  });

  test('drops the city and the pin of the previous postcode', async () => {
    const { api } = await renderListingForm({ isLocationExact: true });

    await fillField('Postcode', '80331');

    expect(await saveDraft(api, 'updateListing')).toMatchObject({ cityId: null, lat: null });
  });

  test('shows beside the map that the pin is too far away', async () => {
    const { api } = await renderListingForm({ isLocationExact: true });
    const fieldErrors = { lat: { code: 'pin_too_far', message: '' } };
    api.refuse('updateListing', { status: 400, code: 'invalid_input', fieldErrors });

    await pressButton('Submit for review');

    expect(await screen.findByText(/The pin is too far/)).toBeOnTheScreen();
  });
});

describe('typed numbers', () => {
  test.each([
    ['Cold rent', '1.200,50', 'Read as €1,200.50'],
    ['Utilities', '١٢٠', 'Read as €120'],
    ['Area', '45,5 qm', 'Read as 45.5 m²'],
    ['Rooms', '3 ½', 'Read as 3.5'],
    ['Rooms', '588', 'Enter 20 or less.'],
    ['Deposit', '3 Kaltmieten', 'Enter a number, without words.'],
  ])('%s typed as "%s" shows "%s"', async (label, text, expectedMessage) => {
    await renderNewListingForm();

    await fillField(label, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reads amounts as francs in Switzerland', async () => {
    await renderNewListingForm();
    await chooseOption('Switzerland');

    await fillField('Cold rent', '1’860.–');

    expect(await screen.findByText(/^Read as CHF\s1,860$/)).toBeOnTheScreen();
  });

  test('sets the deposit to exactly three cold rents', async () => {
    await renderNewListingForm();
    await fillField('Cold rent', '800,01');

    await pressButton('3 cold rents');

    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('2400.03');
  });

  test('re-renders no other input on a keystroke', async () => {
    await renderNewListingForm();
    await fillField('Street and number', 'D');
    const propsBefore = screen.getByLabelText('Cold rent').props;

    await fillField('Street and number', 'Do');

    // Each render of an input creates a new `onFocus`.
    expect(screen.getByLabelText('Cold rent').props.onFocus).toBe(propsBefore.onFocus);
  });
});

describe('submitting', () => {
  test('names the missing fields and sends nothing', async () => {
    const { api } = await renderNewListingForm();

    await pressButton('Submit for review');

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
    expect(screen.getAllByText('Please fill this in.')).toHaveLength(9);
    expect(api.getRequests('createListing')).toEqual([]);
  });

  test('requires the end date of a sublet', async () => {
    await renderListingForm();
    await chooseOption('Sublet');

    await pressButton('Submit for review');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  test('shows a failed check and still submits', async () => {
    const { api } = await renderNewListingForm();
    const { fairPrice, ...checks } = createListing();
    api.replaceHandler('checkListing', () => ({
      ...checks,
      fairPrice: { ...fairPrice, verdict: 'expensive', ratio: 1.4 },
    }));
    await fillListingForm();
    await screen.findAllByText('Expensive');

    await pressButton('Submit for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  test('creates no second listing when a failed submission is repeated', async () => {
    const { api } = await renderNewListingForm();
    await fillListingForm();
    const restoreHandler = api.refuse('submitListing', { status: 500, code: 'server_error' });
    await pressButton('Submit for review');
    await screen.findByText(/went wrong on our side/);

    restoreHandler();
    await pressButton('Submit for review');

    await screen.findByText('In review');
    expect(api.state.listings).toHaveLength(1);
  });

  test('warns that a published listing goes back to review, and sends it there', async () => {
    await renderListingForm({ state: 'published' });
    expect(screen.getByText(/goes back to review/)).toBeOnTheScreen();

    await fillField('Cold rent', '900');
    await pressButton('Save and send for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  test('disables submitting and uploading while offline, with a notice', async () => {
    await renderListingForm();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
    expect(screen.getByText(/Your entries are kept on this phone/)).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('saves an incomplete draft', async () => {
    const { api } = await renderNewListingForm();
    await fillField('Cold rent', '1.200');

    expect(await saveDraft(api)).toMatchObject({ coldRent: 1200, areaM2: null, photoRefs: [] });
  });

  test('keeps the input and the photos when the app is killed', async () => {
    const { restartApp } = await renderNewListingForm();
    await fillListingForm();
    await waitUntilStored(/file-1/);

    await restartApp();
    await navigateTo('MyListings');
    await pressButton(/Unfinished listing/);

    expect(await screen.findByLabelText('Street and number')).toHaveDisplayValue('Donaustraße 12');
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('starts the next listing empty after a save', async () => {
    const { api } = await renderNewListingForm();
    await fillField('Cold rent', '900');
    await saveDraft(api);

    await pressButton('New listing');

    expect(await screen.findByLabelText('Cold rent')).toHaveDisplayValue('');
  });

  test('returns to the saved values when restored changes are discarded', async () => {
    await renderListingForm();
    await fillField('Cold rent', '999');
    await navigateTo('MyListings');
    await pressButton('Continue editing');

    await pressButton('Discard changes');
    await pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Cold rent')).toHaveDisplayValue('880'));
  });
});
