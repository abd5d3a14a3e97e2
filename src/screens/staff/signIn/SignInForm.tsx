import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { toApiError } from '../../../api/errors';
import { AppMark, Button, Notice, Screen } from '../../../components/common';
import { EmailField } from '../../../components/staff/EmailField';
import { FormIntroduction } from '../../../components/staff/FormIntroduction';
import { PasswordField } from '../../../components/staff/PasswordField';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useSignIn } from '../../../queries/staffSession';
import { useStaffSessionStore } from '../../../stores/staffSessionStore';
import { spacing } from '../../../theme';
import { emailSchema } from '../../../utils/emailSchema';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required'),
});

/** The whole sign-in screen. Its parent reacts to the new session. */
export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, session } = useStaffSessionStore();
  const isExpired = status === 'expired';
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {
      email: isExpired && session ? session.email : '',
      password: '',
    },
  });
  const submitForm = () => void handleSubmit(values => signIn.mutate(values))();

  return (
    <Screen title={t('staff.signIn.title')}>
      {isExpired ? (
        <Notice
          isAlert
          icon="lock-clock"
          title={t('common.errors.signedOut')}
          message={t('staff.signIn.inputKept')}
        />
      ) : (
        <FormIntroduction text={t('staff.signIn.introduction')}>
          <AppMark size={56} />
        </FormIntroduction>
      )}
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('staff.signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {signIn.error && <SignInError error={signIn.error} />}
      <Button
        label={t('staff.signIn.submit')}
        isBusy={signIn.isPending}
        onPress={submitForm}
        style={styles.submit}
      />
      <Button
        variant="text"
        label={t('staff.signIn.forgotPassword')}
        onPress={() => navigation.navigate('StaffPasswordReset')}
      />
    </Screen>
  );
}

function SignInError({ error }: { error: Error }) {
  const { t } = useTranslation();
  const apiError = toApiError(error);
  const messagesByCode: Partial<Record<string, string>> = {
    invalid_credentials: t('staff.signIn.invalidCredentials'),
    too_many_attempts: t('staff.signIn.tooManyAttempts'),
  };

  return (
    <Notice
      isAlert
      tone="emergency"
      message={messagesByCode[apiError.code] ?? getErrorMessage(apiError)}
    />
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
