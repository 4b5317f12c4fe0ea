import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useProfileSummary } from '../profile/useProfileSummary';
import { ApplicantIdentity } from './ApplicantIdentity';

/** Shows nothing for a question that the applicant has not answered. */
function Answer({ label, value }) {
  if (value === null) return null;
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-gap">
      <Text color="muted">{label}</Text>
      <Text weight="medium" className="shrink">
        {value}
      </Text>
    </View>
  );
}

function Answers({ applicant }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { formatHousehold } = useProfileSummary();

  function formatYesOrNo(answer) {
    if (answer === null) return null;
    return answer ? t('common.yes') : t('common.no');
  }

  return (
    <>
      <Divider />
      <Answer label={t('inbox.profile.occupation')} value={applicant.occupation} />
      <Answer label={t('inbox.profile.employer')} value={applicant.employer} />
      <Answer
        label={t('inbox.profile.income')}
        value={formatMoney(applicant.netIncomeMonthly, applicant.currency)}
      />
      <Answer label={t('inbox.profile.household')} value={formatHousehold(applicant)} />
      <Answer label={t('inbox.profile.moveIn')} value={formatDate(applicant.moveInDate)} />
      <Answer label={t('inbox.profile.pets')} value={formatYesOrNo(applicant.pets)} />
      <Answer label={t('inbox.profile.smoker')} value={formatYesOrNo(applicant.smoker)} />
      {applicant.bio && (
        <>
          <Divider />
          <Text selectable>{applicant.bio}</Text>
        </>
      )}
    </>
  );
}

/** The applicant's profile as it was at sending. */
export function ApplicantProfile({ application }) {
  return (
    <Card className="gap-2.5 p-3.5">
      <ApplicantIdentity application={application} />
      {application.applicant && <Answers applicant={application.applicant} />}
    </Card>
  );
}
