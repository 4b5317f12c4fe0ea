import { SwitchRow } from '../SwitchRow';
import { useFormField } from './FormProvider';

export function SwitchField({ name, label, description }) {
  const { value, handleChange } = useFormField(name);
  return (
    <SwitchRow label={label} description={description} value={value} onChange={handleChange} />
  );
}
