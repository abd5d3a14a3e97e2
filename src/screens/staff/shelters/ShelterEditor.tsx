import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { toApiError } from '../../../api/errors';
import type { Shelter } from '../../../api/shelters';
import type { Schemas } from '../../../api/types';
import { Notice, Screen, showToast } from '../../../components/common';
import { DiscardChangesGuard } from '../../../components/staff/DiscardChangesGuard';
import { SubmitFooter } from '../../../components/staff/SubmitFooter';
import { applyFieldErrors } from '../../../hooks/applyFieldErrors';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';
import {
  fetchLatestShelter,
  useSaveShelter,
} from '../../../queries/staffShelters';
import { DeleteShelterButton } from './DeleteShelterButton';
import { LocationFields } from './LocationFields';
import { NameFields } from './NameFields';
import { isInputSaved, shelterFormSchema, toFormValues } from './shelterForm';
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
  const { errors, isDirty, isSubmitting } = form.formState;

  // In an effect, so that DiscardChangesGuard has been released first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function finishSaving() {
    showToast(t('staffShelters.editor.saved'));
    setIsFinished(true);
  }

  function showError(message: string | undefined) {
    setErrorMessage(message);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function saveInput(input: Schemas['ShelterInput']) {
    setErrorMessage(undefined);
    try {
      await saveShelter.mutateAsync(input);
      finishSaving();
    } catch (error) {
      const apiError = toApiError(error);
      if (shelter && apiError.code === 'version_conflict') {
        await resolveConflict(shelter.id, input);
      } else if (!applyFieldErrors(error, form.setError)) {
        showError(getWriteErrorMessage(apiError));
      }
    }
  }

  /** Loads the other person's changes into the fields that were not edited here. */
  async function resolveConflict(
    shelterId: string,
    input: Schemas['ShelterInput'],
  ) {
    const latest = await fetchLatestShelter(shelterId).catch(() => undefined);
    if (!latest) {
      showError(t('common.errors.conflict'));
    } else if (isInputSaved(input, latest)) {
      // The conflict is with an earlier attempt whose response was lost.
      finishSaving();
    } else {
      form.reset(toFormValues(latest), { keepDirtyValues: true });
      onReload?.(latest);
      showError(t('staffShelters.editor.merged'));
    }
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
        <SubmitFooter
          label={t('common.save')}
          error={
            Object.keys(errors).length > 0
              ? t('common.errors.invalid')
              : undefined
          }
          isBusy={isSubmitting}
          onSubmit={() => void form.handleSubmit(saveInput)()}
        />
      }
    >
      {errorMessage && (
        <Notice isAlert tone="emergency" message={errorMessage} />
      )}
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
