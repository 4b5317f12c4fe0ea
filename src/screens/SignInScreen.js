import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { RequestSignInCodeBody } from '../api/generated/schemas';
import { Notice } from '../components/feedback/Notice';
import { createTextSchema } from '../components/form/fieldSchemas';
import { FormLayout } from '../components/form/FormLayout';
import { SubmitButton } from '../components/form/SubmitButton';
import { TextField } from '../components/form/TextField';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Screen } from '../components/layout/Screen';
import { useRequestSignInCode } from '../features/session/sessionMutations';
import { selectHasSessionExpired } from '../features/session/sessionSlice';
import { SignInBand } from '../features/session/SignInBand';
import { parseEmail } from '../utils/parsers';

const schema = z.object({
  email: createTextSchema(RequestSignInCodeBody.shape.email, {
    parse: parseEmail,
    isRequired: true,
  }),
});

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const requestCode = useRequestSignInCode();
  const form = useSchemaForm({
    schema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestCode.mutateAsync(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <Screen background="surface" statusBarStyle="light">
      <FormLayout
        form={form}
        header={<SignInBand title={t('signIn.title')} onBack={() => navigation.popTo('Welcome')} />}
        footer={<SubmitButton label={t('signIn.sendCode')} />}
      >
        {hasSessionExpired && <Notice message={t('errors.unauthenticated')} />}
        <TextField
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.explanation')}
          icon="email-outline"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={() => form.formApi.handleSubmit()}
        />
      </FormLayout>
      <StatusBarBackdrop />
    </Screen>
  );
}
