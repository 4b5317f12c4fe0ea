import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Footer';

/** Leads through the missing steps, and then back to the listing. */
export function NextStepFooter({ nextStep, isBusy, onOpenStep, onFinish }) {
  const { t } = useTranslation();
  return (
    <Footer>
      {nextStep ? (
        <Button label={t(`profile.steps.${nextStep}`)} onPress={() => onOpenStep(nextStep)} />
      ) : (
        <Button label={t('profile.backToListing')} isBusy={isBusy} onPress={onFinish} />
      )}
    </Footer>
  );
}
