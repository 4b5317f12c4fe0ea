import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../components/feedback/Toast';
import { Icon } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { ExportRow } from './ExportRow';
import { useOperatorLinks } from './operatorQueries';

const LINK_ICONS = {
  contactUrl: 'lifebuoy',
  termsUrl: 'file-document-outline',
  privacyUrl: 'shield-lock-outline',
};

export function SafetySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: links } = useOperatorLinks();
  const linkNames = Object.keys(LINK_ICONS).filter((name) => links?.[name]);

  // A phone without a mail app cannot open a `mailto:` link.
  const openLink = (url) =>
    Linking.openURL(url).catch(() =>
      showToast({ message: t('safety.linkFailed', { url }), isError: true }),
    );

  return (
    <Section title={t('safety.title')}>
      <MenuGroup>
        <MenuRow
          icon="account-cancel-outline"
          title={t('blocks.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ExportRow />
        {linkNames.map((name) => (
          <MenuRow
            key={name}
            icon={LINK_ICONS[name]}
            title={t(`safety.links.${name}`)}
            trailing={<Icon name="open-in-new" color="muted" />}
            onPress={() => openLink(links[name])}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
