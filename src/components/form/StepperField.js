import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './FormProvider';

const UNANSWERED_TEXT = '?';

/** A small count. From its unanswered value, null, plus gives 1 and minus gives `minimum`. */
export function StepperField({ name, label, minimum, maximum }) {
  const { t } = useTranslation();
  const { value, errorMessage, handleChange } = useFormField(name);
  const changeBy = (step) => handleChange(Math.max((value ?? 0) + step, minimum));
  return (
    <FieldFrame name={name} errorMessage={errorMessage}>
      <View className="flex-row items-center gap-gap">
        <Text weight="medium" className="flex-1">
          {label}
        </Text>
        <View className="flex-row items-center rounded-control border border-border bg-surface">
          <IconButton
            icon="minus"
            color="action"
            label={t('form.decrease', { label })}
            isDisabled={value === minimum}
            onPress={() => changeBy(-1)}
          />
          <Text
            variant="label"
            color={value === null ? 'muted' : 'text'}
            aria-live="polite"
            className="min-w-8 text-center"
          >
            {value ?? UNANSWERED_TEXT}
          </Text>
          <IconButton
            icon="plus"
            color="action"
            label={t('form.increase', { label })}
            isDisabled={value === maximum}
            onPress={() => changeBy(1)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}
