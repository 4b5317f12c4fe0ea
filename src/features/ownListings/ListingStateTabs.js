import { useTranslation } from 'react-i18next';

import { StatusTabs } from '../../components/StatusTabs';
import { STATE_APPEARANCES } from './listingStates';
import { ALL_STATES, useOwnListings } from './ownListingQueries';

/** Offers the states that have a listing, and the selected one. */
export function ListingStateTabs({ value, onChange }) {
  const { t } = useTranslation();
  const counts = useOwnListings().data?.pages[0].counts;
  if (!counts || (counts.all === 0 && value === ALL_STATES)) return null;
  const options = [ALL_STATES, ...Object.keys(STATE_APPEARANCES)]
    .filter((state) => counts[state] > 0 || [ALL_STATES, value].includes(state))
    .map((state) => ({
      value: state,
      label: t(`ownListings.states.${state}`),
      count: counts[state],
    }));
  return <StatusTabs options={options} value={value} onChange={onChange} />;
}
