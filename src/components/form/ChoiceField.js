import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './FormProvider';

/** @param {{ options: { value: unknown, label: string }[] }} props */
export function ChoiceField({ name, label, hint, options }) {
  const { value, errorMessage, handleChange } = useFormField(name);
  return (
    <FieldFrame name={name} label={label} hint={hint} errorMessage={errorMessage}>
      <SegmentedControl label={label} options={options} value={value} onChange={handleChange} />
    </FieldFrame>
  );
}
