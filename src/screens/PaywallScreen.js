import { QueryView } from '../components/feedback/QueryView';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Screen } from '../components/layout/Screen';
import { useAccount } from '../features/account/accountQueries';
import { Paywall } from '../features/billing/Paywall';
import { PaywallLayout } from '../features/billing/PaywallLayout';
import { PeriodListSkeleton } from '../features/billing/PeriodList';

export function PaywallScreen({ navigation, route }) {
  const { reason } = route.params;
  const accountQuery = useAccount();
  return (
    <Screen background="surface" statusBarStyle="light">
      {accountQuery.data ? (
        <Paywall account={accountQuery.data} reason={reason} onClose={navigation.goBack} />
      ) : (
        <PaywallLayout reason={reason} onClose={navigation.goBack}>
          <QueryView query={accountQuery} skeleton={<PeriodListSkeleton />} />
        </PaywallLayout>
      )}
      <StatusBarBackdrop />
    </Screen>
  );
}
