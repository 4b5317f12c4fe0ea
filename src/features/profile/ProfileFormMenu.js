import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/Menu';
import { useFormatters } from '../../i18n/useFormatters';
import { getFormStatus } from './profileSteps';
import { StepMark } from './StepMark';
import { useProfileSummary } from './useProfileSummary';

export function ProfileFormMenu({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinParts } = useFormatters();
  const { formatIncome, formatHousehold, formatMoveIn } = useProfileSummary();
  const rows = [
    {
      route: 'ProfileWork',
      icon: 'briefcase-outline',
      title: t('profile.work.title'),
      hint: t('profile.work.hint'),
      answers: [profile.occupation, formatIncome(profile)],
    },
    {
      route: 'ProfileHousehold',
      icon: 'account-group-outline',
      title: t('profile.household.title'),
      hint: t('profile.household.hint'),
      answers: [formatHousehold(profile), formatMoveIn(profile)],
    },
  ];

  return (
    <MenuGroup>
      {rows.map(({ route, icon, title, hint, answers }) => {
        const status = getFormStatus(route, profile);
        const pendingText = status === 'pending' && t('profile.pending');
        return (
          <MenuRow
            key={route}
            icon={icon}
            title={title}
            description={answers.some(Boolean) ? joinParts([...answers, pendingText]) : hint}
            trailing={<StepMark status={status} />}
            onPress={() => navigation.navigate(route)}
          />
        );
      })}
    </MenuGroup>
  );
}
