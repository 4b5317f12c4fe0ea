import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { VerifySignInCodeBody } from '../api/generated/schemas';
import { createTextSchema } from '../components/form/fieldSchemas';
import { FormLayout } from '../components/form/FormLayout';
import { SubmitButton } from '../components/form/SubmitButton';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Screen } from '../components/layout/Screen';
import { Text } from '../components/Text';
import { CodeField } from '../features/session/CodeField';
import { ResendCode } from '../features/session/ResendCode';
import { useSignIn } from '../features/session/sessionMutations';
import { SignInBand } from '../features/session/SignInBand';
import { parseSignInCode } from '../utils/parsers';

const schema = z.object({
  code: createTextSchema(VerifySignInCodeBody.shape.code, {
    parse: parseSignInCode,
    isRequired: true,
  }),
});

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signIn.mutateAsync({ email, code }),
  });

  return (
    <Screen background="surface" statusBarStyle="light">
      <FormLayout
        form={form}
        header={<SignInBand title={t('signIn.codeTitle')} onBack={navigation.goBack} />}
        footer={<SubmitButton label={t('signIn.submit')} />}
      >
        <Text variant="label" weight="regular" color="muted-strong">
          {t('signIn.codeExplanation', { email })}
        </Text>
        <CodeField name="code" />
        <ResendCode email={email} onResent={() => form.formApi.reset()} />
      </FormLayout>
      <StatusBarBackdrop />
    </Screen>
  );
}
