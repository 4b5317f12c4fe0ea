import { screen, waitFor } from '@testing-library/react-native';

import { createApplication } from '../fixtures/applications';
import { createViewing } from '../fixtures/replies';
import { renderApp } from '../renderApp';
import { openListing } from '../steps/apply';
import { pickDateValue, pressButton } from '../steps/controls';

describe.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, expectedOffsetMinutes) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    expect(new Date().getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });

  test('a listing is available from the day that the server names', async () => {
    await openListing({ listing: { availableFrom: '2027-03-01' } });

    expect(await screen.findAllByText(/\b1 Mar/)).not.toEqual([]);
  });

  test('the picked move-in date is the one that is sent', async () => {
    const { api } = await renderApp({ route: 'ProfileHousehold' });

    await pickDateValue('Earliest move-in date', '2027-04-01');
    await pressButton('Save');

    await waitFor(() => expect(api.state.profile.moveInDate).toBe('2027-04-01'));
  });

  test('a viewing has the date and time at the home', async () => {
    const viewing = createViewing({ startsAt: '2027-01-21T17:30:00+01:00' });
    const applications = [createApplication({ status: 'invited', viewing })];

    await renderApp({ route: 'Applications', state: { applications } });

    expect(await screen.findByText(/21 January.*17:30/)).toBeOnTheScreen();
  });
});
