import { View } from 'react-native';

import { Button } from '../components/Button';

/** The cancel and confirm buttons below an inline picker. */
export function PickerActions({ onConfirm, onCancel, confirmLabel, cancelLabel }) {
  return (
    <View className="flex-row justify-end gap-3 self-stretch">
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      <Button label={confirmLabel} onPress={onConfirm} />
    </View>
  );
}
