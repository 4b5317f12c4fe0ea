import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { Footer } from '../../components/layout/Footer';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { WithdrawDialog } from './WithdrawDialog';

function NextStep({ application, onWithdraw }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { status, allowedActions, listingId, isListingAvailable } = application;

  if (allowedActions.includes('withdraw')) {
    return (
      <Button
        variant="secondary"
        label={t('applications.withdraw.open')}
        isDisabled={!isOnline}
        onPress={onWithdraw}
      />
    );
  }
  if (status === 'invited' || status === 'accepted') {
    return <Notice icon="shield-check-outline" message={t('applications.paymentWarning')} />;
  }
  if (status === 'withdrawn' && isListingAvailable) {
    return (
      <Button
        label={t('applications.applyAgain')}
        onPress={() => navigation.navigate('ListingDetail', { listingId }, { pop: true })}
      />
    );
  }
  return (
    <Button
      icon="magnify"
      label={t('applications.findHome')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
    />
  );
}

/** Offers the seeker's next step for the application's status. */
export function ApplicationFooter({ application }) {
  const dialog = useDisclosure();
  return (
    <Footer>
      <NextStep application={application} onWithdraw={dialog.open} />
      <WithdrawDialog
        applicationId={application.id}
        isVisible={dialog.isVisible}
        onClose={dialog.close}
      />
    </Footer>
  );
}
