import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Screen } from '../../../components/common';
import { AccountCard } from '../../../components/staff/AccountCard';
import { DiscardChangesGuard } from '../../../components/staff/DiscardChangesGuard';
import { EmailField } from '../../../components/staff/EmailField';
import { SubmitFooter } from '../../../components/staff/SubmitFooter';
import type { ScreenProps } from '../../../navigation/routes';
import { useInviteStaffUser } from '../../../queries/staffAccounts';
import { emailSchema } from '../../../utils/emailSchema';
import { setSubmitError } from '../account/formErrors';
import { InvitationResult } from './InvitationResult';
import { RolePicker } from './RolePicker';

const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(['editor', 'admin']),
});

export function StaffUserInviteScreen({
  navigation,
}: ScreenProps<'StaffUserInvite'>) {
  const { t } = useTranslation();
  const invite = useInviteStaffUser();
  const {
    control,
    formState: { errors, isDirty },
    handleSubmit,
    setError,
  } = useForm<z.infer<typeof invitationSchema>>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'editor' },
  });

  const submitForm = () =>
    void handleSubmit(values =>
      invite.mutate(values, {
        onError: error =>
          setSubmitError(setError, error, {
            email_taken: 'email',
            validation_failed: 'email',
          }),
      }),
    )();

  if (invite.data) {
    return (
      <Screen
        title={t('staffAccounts.invite.title')}
        footer={
          <Button label={t('common.close')} onPress={navigation.goBack} />
        }
      >
        <AccountCard user={invite.data.user} />
        <InvitationResult {...invite.data} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('staffAccounts.invite.title')}
      footer={
        <SubmitFooter
          label={t('staffAccounts.invite.submit')}
          error={errors.root?.message}
          isBusy={invite.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <EmailField
        control={control}
        name="email"
        hint={t('staffAccounts.invite.emailHint')}
        autoComplete="off"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <RolePicker value={field.value} onChange={field.onChange} />
        )}
      />
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
