import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { toApiError } from '../../../api/errors';
import type { Shelter } from '../../../api/shelters';
import type { Schemas } from '../../../api/types';
import { Button, Notice, Screen, showToast } from '../../../components/common';
import { DiscardChangesGuard } from '../../../components/staff/DiscardChangesGuard';
import { applyFieldErrors } from '../../../hooks/applyFieldErrors';
import { getErrorMessage } from '../../../i18n/errorMessages';
import {
  fetchLatestShelter,
  useSaveShelter,
} from '../../../queries/staffShelters';
import { DeleteShelterButton } from './DeleteShelterButton';
import { LocationFields } from './LocationFields';
import { NameFields } from './NameFields';
import { shelterFormSchema, toFormValues } from './shelterForm';
import { UsageFields } from './UsageFields';

interface ShelterEditorProps {
  /** The version that the form is based on. Undefined for a new shelter. */
  shelter?: Shelter;
  /** Receives the newer version after a conflict. */
  onReload?: (shelter: Shelter) => void;
}

export function ShelterEditor({ shelter, onReload }: ShelterEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveShelter = useSaveShelter(shelter);
  const scrollViewRef = useRef<ScrollView>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    resolver: zodResolver(shelterFormSchema),
    defaultValues: toFormValues(shelter),
  });
  const { isDirty, isSubmitting } = form.formState;

  // In an effect, so that DiscardChangesGuard has been released first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function saveInput(input: Schemas['ShelterInput']) {
    setErrorMessage(undefined);
    try {
      await saveShelter.mutateAsync(input);
      showToast(t('staffShelters.editor.saved'), 'success');
      setIsFinished(true);
    } catch (error) {
      const apiError = toApiError(error);
      const isMerged =
        apiError.code === 'version_conflict' && (await mergeLatestVersion());
      setErrorMessage(
        isMerged ? t('staffShelters.editor.merged') : getErrorMessage(apiError),
      );
      if (!applyFieldErrors(error, form.setError)) {
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
      }
    }
  }

  /** Loads the other person's changes into the fields that were not edited here. */
  async function mergeLatestVersion(): Promise<boolean> {
    const latest =
      shelter && (await fetchLatestShelter(shelter.id).catch(() => undefined));
    if (latest) {
      form.reset(toFormValues(latest), { keepDirtyValues: true });
      onReload?.(latest);
    }
    return latest !== undefined;
  }

  return (
    <Screen
      title={
        shelter
          ? t('staffShelters.editor.editTitle')
          : t('staffShelters.editor.addTitle')
      }
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => form.handleSubmit(saveInput)()}
        />
      }
    >
      {errorMessage && <Notice isAlert tone="caution" message={errorMessage} />}
      <NameFields form={form} />
      <LocationFields form={form} />
      <UsageFields form={form} />
      {shelter && (
        <DeleteShelterButton
          shelter={shelter}
          onDeleted={() => setIsFinished(true)}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty && !isFinished} />
    </Screen>
  );
}
