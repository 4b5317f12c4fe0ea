import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { useFormValue } from '../../components/form/FormProvider';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';

function getEarliestEndDate(availableFrom) {
  const today = startOfToday();
  return availableFrom ? max([today, addDays(parseISO(availableFrom), 1)]) : today;
}

export function DetailsSection() {
  const { t } = useTranslation();
  const isSublet = useFormValue('type') === 'sublet';
  const availableFrom = useFormValue('availableFrom');
  return (
    <Section title={t('listingForm.details')}>
      <DateField name="availableFrom" label={t('listingDetail.availableFrom')} />
      <DateField
        name="availableUntil"
        label={t('listingDetail.availableUntil')}
        hint={isSublet ? undefined : t('listingForm.availableUntilHint')}
        minimumDate={getEarliestEndDate(availableFrom)}
        isClearable={!isSublet}
      />
      <ChoiceField
        name="registrationPossible"
        label={t('listingForm.registration')}
        options={[
          { value: true, label: t('common.yes') },
          { value: false, label: t('common.no') },
        ]}
      />
      <TextField multiline name="description" label={t('listingForm.description')} />
    </Section>
  );
}
