import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Footer } from '../components/layout/Footer';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Section } from '../components/Section';
import { LanguageGrid } from '../features/language/LanguageGrid';
import { SignInBand } from '../features/session/SignInBand';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen background="surface" statusBarStyle="light">
      <ScrollContent header={<SignInBand title={t('signIn.slogan')} />} hasFooter>
        <Section title={t('language.choose')}>
          <LanguageGrid />
        </Section>
      </ScrollContent>
      <Footer>
        <Button label={t('common.continue')} onPress={() => navigation.navigate('SignIn')} />
      </Footer>
      <StatusBarBackdrop />
    </Screen>
  );
}
