import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { getLanguage } from '../../i18n/languages';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { toIsoDate } from '../../utils/dates';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { getControlClassName } from '../Input';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './FormProvider';

/** Its value is `YYYY-MM-DD` or null. */
export function DateField({ name, label, hint, minimumDate, isClearable = false }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const { value, errorMessage, handleChange, handleBlur } = useFormField(name);
  const picker = useDisclosure();
  const valueText = value ? formatDate(value, { year: 'numeric' }) : t('form.chooseDate');

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function confirmDate(date) {
    picker.close();
    handleChange(toIsoDate(date));
    handleBlur();
  }

  return (
    <FieldFrame name={name} label={label} hint={hint} errorMessage={errorMessage}>
      <View
        className={getControlClassName({ isInvalid: errorMessage, isFocused: picker.isVisible })}
      >
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={valueText}
          onPress={openPicker}
          className="min-h-touch flex-1 flex-row items-center gap-2 active:opacity-60"
        >
          <Text
            variant="label"
            weight="regular"
            color={value ? 'text' : 'muted'}
            className="flex-1"
          >
            {valueText}
          </Text>
          <Icon name="calendar-outline" color="muted" />
        </Pressable>
        {isClearable && value && (
          <IconButton
            icon="close"
            color="muted"
            label={t('form.clearDate')}
            onPress={() => handleChange(null)}
            className="-me-3"
          />
        )}
      </View>
      <DatePicker
        mode="date"
        isVisible={picker.isVisible}
        value={value ? parseISO(value) : (minimumDate ?? new Date())}
        minimumDate={minimumDate}
        locale={getLanguage(i18n.language).locale}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={picker.close}
      />
    </FieldFrame>
  );
}
