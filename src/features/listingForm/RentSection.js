import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useFormContext, useFormValue } from '../../components/form/FormProvider';
import { NumberField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { CURRENCY_SYMBOLS, getCurrency } from '../../constants/countries';
import { useFormatters } from '../../i18n/useFormatters';
import { formatNumberInput } from './listingValues';

const DEPOSIT_RENT_COUNT = 3;

function DepositShortcut() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formApi, schema } = useFormContext();
  const parseColdRent = (values) => schema.shape.coldRent.safeParse(values.coldRent);
  const hasColdRent = useSelector(formApi.store, ({ values }) => parseColdRent(values).success);

  function fillDeposit() {
    const deposit = parseColdRent(formApi.state.values).data * DEPOSIT_RENT_COUNT;
    formApi.setFieldValue('deposit', formatNumberInput(deposit, formatNumber));
  }

  return (
    <Button
      variant="tinted"
      size="compact"
      icon="calculator-variant-outline"
      label={t('listingForm.threeColdRents')}
      isDisabled={!hasColdRent}
      onPress={fillDeposit}
      className="self-start"
    />
  );
}

export function RentSection() {
  const { t } = useTranslation();
  const { formatArea, formatMoney, formatNumber } = useFormatters();
  const isRoom = useFormValue('type') === 'room';
  const currency = getCurrency(useFormValue('country'));
  const moneyProps = {
    unit: CURRENCY_SYMBOLS[currency],
    formatValue: (amount) => formatMoney(amount, currency),
  };
  return (
    <Section title={t('listingForm.sizeAndRent')}>
      <View className="flex-row gap-gap">
        <NumberField
          name="areaM2"
          label={t('listingDetail.area')}
          hint={isRoom ? t('listingForm.roomAreaHint') : undefined}
          unit={t('units.area', { value: '' }).trim()}
          formatValue={formatArea}
          className="flex-1"
        />
        <NumberField
          name="rooms"
          label={t('listingDetail.rooms')}
          formatValue={formatNumber}
          className="flex-1"
        />
      </View>
      <NumberField
        name="coldRent"
        label={t('listingDetail.coldRent')}
        hint={t('listingForm.coldRentHint')}
        {...moneyProps}
      />
      <NumberField
        name="utilities"
        label={t('listingDetail.utilities')}
        hint={t('listingForm.utilitiesHint')}
        {...moneyProps}
      />
      <NumberField name="deposit" label={t('listingDetail.deposit')} {...moneyProps} />
      <DepositShortcut />
    </Section>
  );
}
