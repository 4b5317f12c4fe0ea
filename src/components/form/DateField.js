import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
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

// The time picker needs a whole date. Clocks change on no first of January.
const TIME_PICKER_DAY = '2000-01-01';

const MODES = {
  date: {
    icon: 'calendar-outline',
    emptyKey: 'form.chooseDate',
    clearKey: 'form.clearDate',
    toValue: toIsoDate,
    toDate: (value, minimumDate) => (value ? parseISO(value) : (minimumDate ?? new Date())),
    formatValue: (value, { formatDate }) => formatDate(value, { year: 'numeric' }),
  },
  time: {
    icon: 'clock-outline',
    emptyKey: 'form.chooseTime',
    clearKey: 'form.clearTime',
    toValue: (date) => lightFormat(date, 'HH:mm'),
    toDate: (value) => parseISO(`${TIME_PICKER_DAY}T${value ?? '12:00'}`),
    formatValue: (value) => value,
  },
};

/** Its value is null, `YYYY-MM-DD` or, in the `time` mode, `HH:mm`. */
export function DateField({ name, label, hint, mode = 'date', minimumDate, isClearable = false }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const formatters = useFormatters();
  const { icon, emptyKey, clearKey, toValue, toDate, formatValue } = MODES[mode];
  const { value, errorMessage, handleChange, handleBlur } = useFormField(name);
  const picker = useDisclosure();
  const valueAtOpeningRef = useRef(null);
  const valueText = value ? formatValue(value, formatters) : t(emptyKey);

  function openPicker() {
    if (picker.isVisible) return;
    Keyboard.dismiss();
    valueAtOpeningRef.current = value;
    picker.open();
  }

  function cancelPicker() {
    picker.close();
    if (value !== valueAtOpeningRef.current) handleChange(valueAtOpeningRef.current);
  }

  function confirmDate(date) {
    picker.close();
    handleChange(toValue(date));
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
          <Icon name={icon} color="muted" />
        </Pressable>
        {isClearable && value && (
          <IconButton
            icon="close"
            color="muted"
            label={t(clearKey)}
            onPress={() => handleChange(null)}
            className="-me-3"
          />
        )}
      </View>
      <DatePicker
        mode={mode}
        isVisible={picker.isVisible}
        value={toDate(value, minimumDate)}
        minimumDate={minimumDate}
        locale={getLanguage(i18n.language).locale}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onChange={(date) => handleChange(toValue(date))}
        onConfirm={confirmDate}
        onCancel={cancelPicker}
      />
    </FieldFrame>
  );
}
