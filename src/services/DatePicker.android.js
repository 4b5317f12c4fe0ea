import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system's date or time dialog while `isVisible` is true. */
export function DatePicker({
  isVisible,
  mode = 'date',
  value,
  minimumDate,
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
}) {
  const confirmDate = useEffectEvent((_event, date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());

  // Not an effect dependency: opening again on a re-render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: confirmDate,
      onDismiss: cancelDialog,
    }),
  );

  useEffect(() => {
    if (isVisible) {
      openDialog();
      return () => void DateTimePickerAndroid.dismiss(mode);
    }
  }, [isVisible, mode]);

  return null;
}
