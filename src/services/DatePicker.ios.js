import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useRef, useState } from 'react';
import { View } from 'react-native';

import { ScrollToViewContext } from '../hooks/useScrollToView';
import { colors } from '../styles/tokens';
import { PickerActions } from './PickerActions';

// Keeps the field above the picker in sight.
const FIELD_CLEARANCE = 88;

/**
 * Shows a calendar or time wheel inline, because iOS cannot open a modal beside an open sheet. The
 * form stays usable meanwhile, so `onChange` reports each selection before it is confirmed.
 */
export function DatePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <InlinePicker {...pickerProps} /> : null;
}

function InlinePicker({
  mode = 'date',
  value,
  minimumDate,
  locale,
  onChange,
  onConfirm,
  ...actionProps
}) {
  // The native picker displays `minimumDate` for an earlier value, but reports no change.
  const [selectedDate, setSelectedDate] = useState(value < minimumDate ? minimumDate : value);
  const viewRef = useRef(null);
  const scrollToView = use(ScrollToViewContext);

  function selectDate(_event, date) {
    setSelectedDate(date);
    onChange(date);
  }

  return (
    <View
      ref={viewRef}
      onLayout={() => scrollToView?.(viewRef.current, FIELD_CLEARANCE)}
      className="items-center"
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        // Without the keyword, a Persian locale selects the Solar Hijri calendar.
        locale={`${locale}@calendar=gregorian`}
        accentColor={colors.action}
        themeVariant="light"
        onValueChange={selectDate}
      />
      <PickerActions {...actionProps} onConfirm={() => onConfirm(selectedDate)} />
    </View>
  );
}
