import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useProfileSummary } from '../profile/useProfileSummary';

/** A screen reader hears `label`, because the icon that explains `value` is decorative. */
function Figure({ icon, value, label }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size="small" color="muted-strong" />
      <Text aria-label={label} color="muted-strong">
        {value}
      </Text>
    </View>
  );
}

/** The values by which a lister compares applicants. Applying requires each of them. */
export function ApplicantFigures({ applicant, documentCount }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const { formatHousehold, formatIncome, formatMoveIn } = useProfileSummary();
  const personCount = applicant.householdAdults + applicant.householdChildren;
  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
      <Figure
        icon="cash"
        value={formatMoney(applicant.netIncomeMonthly, applicant.currency)}
        label={formatIncome(applicant)}
      />
      <Figure
        icon={personCount > 1 ? 'account-multiple-outline' : 'account-outline'}
        value={formatNumber(personCount)}
        label={formatHousehold(applicant)}
      />
      <Figure
        icon="calendar-outline"
        value={formatDate(applicant.moveInDate, { month: 'short' })}
        label={formatMoveIn(applicant)}
      />
      <Figure
        icon="paperclip"
        value={formatNumber(documentCount)}
        label={`${t('applications.documents.title')} ${formatNumber(documentCount)}`}
      />
    </View>
  );
}
