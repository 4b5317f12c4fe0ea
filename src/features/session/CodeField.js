import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { DirectionView } from '../../components/Direction';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormContext, useFormField } from '../../components/form/FormProvider';
import { Text } from '../../components/Text';
import { colors } from '../../styles/tokens';
import { extractDigits, SIGN_IN_CODE_LENGTH } from '../../utils/parsers';

// iOS delivers no touch, and so no paste menu, to a view with an opacity of 0.01 or less.
const hiddenInputStyle = { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent };

function CodeBox({ digit, isActive }) {
  const emptyClassName = isActive ? 'border-text' : 'border-border-strong';
  return (
    <View
      className={clsx(
        'min-h-14 flex-1 items-center justify-center rounded-control border',
        digit ? 'border-action bg-brand-tint' : emptyClassName,
      )}
    >
      <Text variant="title">{digit}</Text>
    </View>
  );
}

/** One input under six boxes, so that paste and autofill work. The last digit submits the form. */
export function CodeField({ name }) {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  const { value, errorMessage, handleChange } = useFormField(name);

  function handleChangeText(text) {
    const code = extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    handleChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) formApi.handleSubmit();
  }

  return (
    <FieldFrame name={name} errorMessage={errorMessage}>
      <DirectionView direction="ltr">
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <CodeBox key={index} digit={value[index]} isActive={index === value.length} />
          ))}
        </View>
        <TextInput
          aria-label={t('signIn.code')}
          value={value}
          onChangeText={handleChangeText}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={hiddenInputStyle}
        />
      </DirectionView>
    </FieldFrame>
  );
}
