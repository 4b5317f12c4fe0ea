import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '../styles/tokens';
import { PickerActions } from './PickerActions';

/** Shows a calendar or time wheel inline, because iOS cannot open a modal beside an open sheet. */
export function DatePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <InlinePicker {...pickerProps} /> : null;
}

function InlinePicker({ mode = 'date', value, minimumDate, locale, onConfirm, ...actionProps }) {
  // The native picker displays `minimumDate` for an earlier value, but reports no change.
  const [selectedDate, setSelectedDate] = useState(value < minimumDate ? minimumDate : value);

  return (
    <View className="items-center">
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        // Without the keyword, a Persian locale selects the Solar Hijri calendar.
        locale={`${locale}@calendar=gregorian`}
        accentColor={colors.action}
        themeVariant="light"
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <PickerActions {...actionProps} onConfirm={() => onConfirm(selectedDate)} />
    </View>
  );
}
