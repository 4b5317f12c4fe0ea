import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/useFormatters';
import { useAccount } from '../account/accountQueries';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

/** Needs no server data, so that the language and sign-out are always within reach. */
export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data: account } = useAccount();
  const plusDescription = account?.planExpiresAt
    ? t('billing.activeUntil', { date: formatDate(account.planExpiresAt) })
    : t('settings.plusHint');

  return (
    <Section title={t('settings.title')}>
      <MenuGroup>
        <LanguageRow />
        <MenuRow
          icon="star-four-points-outline"
          title={t('billing.title')}
          description={plusDescription}
          onPress={() => navigation.navigate('Paywall', { reason: 'profile' })}
        />
        <MenuRow
          icon="train"
          title={t('commute.title')}
          description={t('settings.commutePlacesHint')}
          onPress={() => navigation.navigate('CommutePlaces')}
        />
        <SignOutRow email={account?.email} />
      </MenuGroup>
    </Section>
  );
}
