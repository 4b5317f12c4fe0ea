import { MenuGroup } from '../../components/Menu';
import { DepositCheck } from './DepositCheck';
import { FairPricePanel } from './FairPricePanel';
import { UtilitiesCheck } from './UtilitiesCheck';

/**
 * The price, deposit and utilities checks of a listing, saved or not. A null check is left out.
 *
 * @param {object} props
 * @param {object} props.offer `localizedCity`, `currency` and `deposit`, with the API's
 *   `fairPrice`, `depositCheck` and `utilitiesCheck`.
 * @param {() => void} [props.onUnlockInsights] Without it, locked market insights are not offered.
 */
export function OfferChecks({ offer, onUnlockInsights }) {
  return (
    <>
      {offer.fairPrice && <FairPricePanel offer={offer} onUnlockInsights={onUnlockInsights} />}
      {(offer.depositCheck || offer.utilitiesCheck) && (
        <MenuGroup>
          {offer.depositCheck && <DepositCheck offer={offer} />}
          {offer.utilitiesCheck && <UtilitiesCheck offer={offer} />}
        </MenuGroup>
      )}
    </>
  );
}
