import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen, showToast, Text } from '../../../components/common';
import { PasswordField } from '../../../components/staff/PasswordField';
import { SubmitFooter } from '../../../components/staff/SubmitFooter';
import type { ScreenProps } from '../../../navigation/routes';
import { useChangePassword } from '../../../queries/staffAccounts';
import { setSubmitError } from './formErrors';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from './newPasswordSchema';

const changeSchema = z.object({
  currentPassword: z.string().min(1, 'required'),
  newPassword: newPasswordSchema,
});

export function StaffPasswordChangeScreen({
  navigation,
}: ScreenProps<'StaffPasswordChange'>) {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(changeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = () =>
    void handleSubmit(values =>
      changePassword.mutate(values, {
        onSuccess: () => {
          showToast(t('staffAccounts.password.changed'));
          navigation.goBack();
        },
        onError: error =>
          setSubmitError(setError, error, {
            incorrect_password: 'currentPassword',
            validation_failed: 'newPassword',
          }),
      }),
    )();

  return (
    <Screen
      title={t('staffAccounts.password.change')}
      footer={
        <SubmitFooter
          label={t('common.save')}
          error={formState.errors.root?.message}
          isBusy={changePassword.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <Text color="textSecondary">
        {t('staffAccounts.password.changeIntroduction')}
      </Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('staffAccounts.password.current')}
        autoComplete="current-password"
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
    </Screen>
  );
}
