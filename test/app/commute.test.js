import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { moveMap } from '../fakeMapView';
import { createAccount } from '../fixtures/account';
import { createCommutePlace } from '../fixtures/commute';
import { renderApp, setNetworkConnected } from '../renderApp';
import { openListing } from '../steps/apply';
import { chooseOption, pressButton } from '../steps/controls';

function createPlusState(overrides) {
  const account = createAccount({ plan: 'plus', remainingQuota: null, monthlyQuota: null });
  return { account, commutePlaces: [createCommutePlace()], ...overrides };
}

const openPlaces = (state) => renderApp({ route: 'CommutePlaces', state: createPlusState(state) });
const typePostcode = (text) =>
  fireEvent.changeText(screen.getAllByLabelText('Postcode').at(-1), text);

async function startNewPlace() {
  await pressButton(/Add a commute place/);
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'School');
}

describe('on a listing', () => {
  test('opens the Paywall from the lock', async () => {
    await openListing();

    await pressButton(/Commute times/);

    expect(await screen.findByRole('heading', { name: 'Bleibe Plus' })).toBeOnTheScreen();
  });

  test('labels the time as an estimate', async () => {
    await openListing({ state: createPlusState() });

    expect(await screen.findByText('About 31 min to Work')).toBeOnTheScreen();
    expect(screen.getByText(/Public transport · estimated from 6.2 km/)).toBeOnTheScreen();
  });

  test('shows only the distance to a far place', async () => {
    const commuteEstimate = { distanceKm: 504, minutes: null };
    await openListing({ state: createPlusState({ commuteEstimate }) });

    expect(await screen.findByText('504 km to Work')).toBeOnTheScreen();
  });

  test('shows the time right after the first place is added', async () => {
    await openListing({ state: createPlusState({ commutePlaces: [] }) });
    await startNewPlace();
    await typePostcode('10117');

    await pressButton('Save');

    expect(await screen.findByText('About 31 min to School')).toBeOnTheScreen();
  });
});

describe('places', () => {
  test('adds a place by postcode', async () => {
    const { api } = await openPlaces();
    await startNewPlace();
    await chooseOption('Bike');
    await chooseOption('Austria');
    await typePostcode('A-1070');

    await pressButton('Save');
    await screen.findByText('Bike · 1070');

    expect(api.getRequests('createCommutePlace')[0].body).toEqual({
      label: 'School',
      mode: 'bike',
      country: 'AT',
      postcode: '1070',
    });
  });

  test('adds a place by map pin', async () => {
    const { api } = await openPlaces();
    await startNewPlace();
    await chooseOption('Map pin');
    await pressButton('Choose on the map');
    await moveMap({ lat: 52.5, lng: 13.4 });
    await pressButton('Use this position');

    await pressButton('Save');
    await screen.findByText('Public transport · Map pin');

    expect(api.getRequests('createCommutePlace')[0].body).toEqual({
      label: 'School',
      mode: 'transit',
      lat: 52.5,
      lng: 13.4,
    });
  });

  test('names the cause of a malformed postcode', async () => {
    await openPlaces();
    await startNewPlace();
    await typePostcode('1011');

    await pressButton('Save');

    expect(await screen.findByText('A German postcode has 5 digits.')).toBeOnTheScreen();
  });

  test('marks the missing name and postcode together', async () => {
    await openPlaces();
    await pressButton('Add a commute place');

    await pressButton('Save');

    expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
  });

  test('asks for the missing pin', async () => {
    await openPlaces();
    await startNewPlace();
    await chooseOption('Map pin');

    await pressButton('Save');

    expect(await screen.findByText('Choose the place on the map.')).toBeOnTheScreen();
  });

  test('keeps the input when the server does not know the postcode', async () => {
    const { api } = await openPlaces();
    const fieldErrors = { postcode: { code: 'unknown_postcode' } };
    api.refuse('createCommutePlace', { status: 400, code: 'invalid_input', fieldErrors });
    await startNewPlace();
    await typePostcode('00000');

    await pressButton('Save');
    await screen.findByText(/We do not know this postcode/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
  });

  test('changes the mode of a place', async () => {
    await openPlaces();
    await pressButton(/Public transport/);

    await chooseOption('On foot');
    await pressButton('Save');

    expect(await screen.findByText('On foot · 10117')).toBeOnTheScreen();
  });

  test('deletes a place after confirmation', async () => {
    await openPlaces();

    await pressButton('Delete Work');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('Public transport · 10117')).toBeNull());
  });

  test('offers no further place at the limit', async () => {
    const commutePlaces = ['1', '2', '3', '4', '5'].map((id) => createCommutePlace({ id }));
    await openPlaces({ commutePlaces });

    await screen.findByText(/Your list of places is full/);

    expect(screen.queryByRole('button', { name: 'Add a commute place' })).toBeNull();
  });

  test('opens the Paywall when a free user adds a place', async () => {
    await renderApp({ route: 'CommutePlaces' });

    await pressButton('Add a commute place');

    expect(await screen.findByRole('heading', { name: 'Bleibe Plus' })).toBeOnTheScreen();
  });

  test('disables Save while offline', async () => {
    await openPlaces();
    await startNewPlace();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
