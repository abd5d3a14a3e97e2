import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, IconTile, Notice, Screen } from '../../../components/common';
import { EmailField } from '../../../components/staff/EmailField';
import { FormIntroduction } from '../../../components/staff/FormIntroduction';
import { useRequestPasswordReset } from '../../../queries/staffAccounts';
import { emailSchema } from '../../../utils/emailSchema';
import { setSubmitError } from './formErrors';

const requestSchema = z.object({ email: emailSchema });

interface RequestCodeStepProps {
  onContinue: (result: { email: string; isCodeRequested: boolean }) => void;
}

/** Takes the address, and requests a code unless the user already has one. */
export function RequestCodeStep({ onContinue }: RequestCodeStepProps) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { email: '' },
  });
  const submitError = formState.errors.root?.message;

  const requestCode = () =>
    void handleSubmit(({ email }) =>
      requestReset.mutate(email, {
        onSuccess: () => onContinue({ email, isCodeRequested: true }),
        onError: error =>
          setSubmitError(setError, error, { validation_failed: 'email' }),
      }),
    )();

  const enterExistingCode = () =>
    void handleSubmit(({ email }) =>
      onContinue({ email, isCodeRequested: false }),
    )();

  return (
    <Screen title={t('staffAccounts.reset.title')}>
      <FormIntroduction text={t('staffAccounts.reset.introduction')}>
        <IconTile icon="lock-reset" size={56} />
      </FormIntroduction>
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={requestCode}
      />
      {submitError ? (
        <Notice isAlert tone="emergency" message={submitError} />
      ) : null}
      <Button
        label={t('staffAccounts.reset.sendCode')}
        isBusy={requestReset.isPending}
        onPress={requestCode}
      />
      <Button
        variant="secondary"
        label={t('staffAccounts.reset.haveCode')}
        isDisabled={requestReset.isPending}
        onPress={enterExistingCode}
      />
    </Screen>
  );
}
