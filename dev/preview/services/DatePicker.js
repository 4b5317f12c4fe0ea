import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef } from 'react';
import { View } from 'react-native';

import { PickerActions } from '../../../src/services/PickerActions';
import { PICKER_FORMATS } from '../../pickerFormats';

export function DatePicker({
  isVisible,
  mode = 'date',
  value,
  minimumDate,
  onConfirm,
  ...actionProps
}) {
  const inputRef = useRef(null);
  if (!isVisible) {
    return null;
  }

  function confirmInput() {
    if (inputRef.current.reportValidity()) {
      onConfirm(parse(inputRef.current.value, PICKER_FORMATS[mode], value));
    }
  }

  return (
    <View className="gap-3 py-2">
      <input
        ref={inputRef}
        data-testid="date-picker"
        type={mode}
        required
        defaultValue={format(value, PICKER_FORMATS[mode])}
        min={mode === 'date' && minimumDate ? format(minimumDate, PICKER_FORMATS.date) : undefined}
        className="min-h-control rounded-control border border-border px-4"
      />
      <PickerActions {...actionProps} onConfirm={confirmInput} />
    </View>
  );
}
