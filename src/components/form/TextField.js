import { useTranslation } from 'react-i18next';

import { Input } from '../Input';
import { FieldFrame } from './FieldFrame';
import { useFormContext, useFormField, useFormValue } from './FormProvider';

/** Other props, such as `autoComplete`, `multiline` and `unit`, go to the `Input`. */
export function TextField({ name, label, hint, className, inputClassName, ...inputProps }) {
  const { value, errorMessage, handleChange, handleBlur } = useFormField(name);
  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      className={className}
    >
      <Input
        label={label}
        value={value}
        isInvalid={Boolean(errorMessage)}
        onChangeText={handleChange}
        onBlur={handleBlur}
        className={inputClassName ?? (inputProps.multiline && '!min-h-28')}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Shows the number that it understood, through `formatValue`, unless plain digits were typed. */
export function NumberField({ name, hint, formatValue, ...fieldProps }) {
  const { t } = useTranslation();
  const { schema } = useFormContext();
  const text = useFormValue(name);
  const { data: parsedValue } = schema.shape[name].safeParse(text);
  const isReinterpreted = typeof parsedValue === 'number' && !/^\d+$/.test(text);
  return (
    <TextField
      name={name}
      inputMode="decimal"
      hint={isReinterpreted ? t('form.understoodAs', { value: formatValue(parsedValue) }) : hint}
      {...fieldProps}
    />
  );
}
