import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UpdateAccountBody, UpdateProfileBody } from '../../api/generated/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { createChoiceSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { useFormValue } from '../../components/form/FormProvider';
import { NumberField, TextField } from '../../components/form/TextField';
import { CURRENCY_SYMBOLS } from '../../constants/countries';
import { useFormatters } from '../../i18n/useFormatters';
import { parseAmount } from '../../utils/parsers';
import { ProfileFormLayout } from './ProfileFormLayout';

const { shape } = UpdateProfileBody;

const schema = z.object({
  displayName: createTextSchema(UpdateAccountBody.shape.displayName, { isRequired: true }),
  occupation: createTextSchema(shape.occupation, { isRequired: true }),
  employer: createTextSchema(shape.employer),
  netIncomeMonthly: createTextSchema(shape.netIncomeMonthly, {
    parse: parseAmount,
    isRequired: true,
  }),
  currency: createChoiceSchema(shape.currency, { isRequired: true }),
});

function createEdits({ displayName, ...changes }) {
  return [
    { section: 'name', changes: { displayName } },
    { section: 'work', changes },
  ];
}

function IncomeField() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const currency = useFormValue('currency');
  return (
    <NumberField
      name="netIncomeMonthly"
      label={t('profile.work.income')}
      hint={t('profile.work.incomeHint')}
      unit={CURRENCY_SYMBOLS[currency]}
      formatValue={(amount) => formatMoney(amount, currency)}
    />
  );
}

export function WorkForm({ profile }) {
  const { t } = useTranslation();
  const savedValues = {
    displayName: profile.displayName ?? '',
    occupation: profile.occupation ?? '',
    employer: profile.employer ?? '',
    netIncomeMonthly: String(profile.netIncomeMonthly ?? ''),
    currency: profile.currency ?? 'EUR',
  };
  const currencyOptions = [
    { value: 'EUR', label: t('profile.work.euros') },
    { value: 'CHF', label: t('profile.work.francs') },
  ];

  return (
    <ProfileFormLayout
      profile={profile}
      schema={schema}
      savedValues={savedValues}
      createEdits={createEdits}
    >
      <TextField
        name="displayName"
        label={t('profile.work.name')}
        hint={t('profile.work.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextField
        name="occupation"
        label={t('profile.work.occupation')}
        hint={t('profile.work.occupationHint')}
        textContentType="jobTitle"
      />
      <TextField
        name="employer"
        label={t('profile.work.employer')}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <IncomeField />
      <ChoiceField name="currency" label={t('profile.work.currency')} options={currencyOptions} />
    </ProfileFormLayout>
  );
}
