import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Notice,
  Screen,
  showToast,
} from '../../../components/common';
import { PasswordField } from '../../../components/staff/PasswordField';
import { SubmitFooter } from '../../../components/staff/SubmitFooter';
import { getAccountErrorMessage } from '../../../i18n/accountErrorMessage';
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
} from '../../../queries/staffAccounts';
import { setSubmitError } from './formErrors';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from './newPasswordSchema';

const CODE_DIGIT_COUNT = 12;

const confirmationSchema = z.object({
  // The server ignores separators and accepts full-width digits.
  code: z
    .string()
    .refine(code => code.match(/[0-9０-９]/g)?.length === CODE_DIGIT_COUNT, {
      error: () => i18next.t('staffAccounts.reset.codeHint'),
    }),
  newPassword: newPasswordSchema,
});

interface EnterCodeStepProps {
  email: string;
  isCodeRequested: boolean;
  onDone: () => void;
}

/** Takes the code and the new password. */
export function EnterCodeStep({
  email,
  isCodeRequested,
  onDone,
}: EnterCodeStepProps) {
  const { t } = useTranslation();
  const confirmReset = useConfirmPasswordReset();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { code: '', newPassword: '' },
  });

  const submitForm = () =>
    void handleSubmit(values =>
      confirmReset.mutate(
        { email, ...values },
        {
          onSuccess: () => {
            showToast(t('staffAccounts.reset.done'));
            onDone();
          },
          onError: error =>
            setSubmitError(setError, error, {
              invalid_code: 'code',
              validation_failed: 'newPassword',
            }),
        },
      ),
    )();

  return (
    <Screen
      title={t('staffAccounts.reset.title')}
      footer={
        <SubmitFooter
          label={t('staffAccounts.reset.submit')}
          error={formState.errors.root?.message}
          isBusy={confirmReset.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <Notice
        icon="mail-outline"
        message={t(
          isCodeRequested
            ? 'staffAccounts.reset.codeRequested'
            : 'staffAccounts.reset.enterCode',
          { email },
        )}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('staffAccounts.reset.code')}
        hint={t('staffAccounts.reset.codeHint')}
        language="en"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('staffAccounts.password.new')}
        hint={t('staffAccounts.password.hint', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton email={email} />
    </Screen>
  );
}

function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();

  return (
    <Button
      variant="text"
      label={t('staffAccounts.reset.resend')}
      isBusy={requestReset.isPending}
      onPress={() =>
        requestReset.mutate(email, {
          onSuccess: () => showToast(t('staffAccounts.reset.resent')),
          onError: error => showToast(getAccountErrorMessage(error), 'error'),
        })
      }
    />
  );
}
