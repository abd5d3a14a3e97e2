import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import {
  type FormValues,
  hasText,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../broadcastEditing/formValues';
import {
  type LocalDraft,
  storeLocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import {
  Button,
  ButtonRow,
  FieldError,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  Screen,
} from '../../../components/common';
import { applyFieldErrors } from '../../../hooks/applyFieldErrors';
import { spacing, useIsLargeText } from '../../../theme';
import { AudioField } from './AudioField';
import { CategoryField } from './CategoryField';
import { ConflictDialog } from './ConflictDialog';
import { PushField } from './PushField';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SaveFailureNotice } from './SaveFailureNotice';
import { TranslationsSection } from './TranslationsSection';
import { useDraftForm } from './useDraftForm';
import { useSubmitDraft } from './useSubmitDraft';

interface BroadcastEditorProps {
  /** Called once, on mount. */
  createDraft: () => LocalDraft;
  isRestored?: boolean;
}

export function BroadcastEditor({
  createDraft,
  isRestored = false,
}: BroadcastEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const { form, draft } = useDraftForm(createDraft);
  const saveMutation = useSubmitDraft('draft');
  const [hasTemplateLink] = useState(
    draft.base === null && (isRestored || !hasText(draft.values)),
  );
  const isPublished = draft.base?.isPublished ?? false;
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  const submitAsDraft = (values: FormValues) => {
    Keyboard.dismiss();
    saveMutation.mutate(
      { ...draft, values },
      {
        onError: error => {
          if (applyFieldErrors(error, form.setError)) {
            saveMutation.reset();
          } else {
            scrollViewRef.current?.scrollTo({ y: 0 });
          }
        },
      },
    );
  };

  const openReview = (values: FormValues) => {
    Keyboard.dismiss();
    storeLocalDraft({ ...draft, values });
    navigation.navigate('StaffBroadcastReview', { localDraftId: draft.id });
  };

  // With large text, two stacked footer buttons and the keyboard would cover the form.
  const saveDraftButton = !isPublished && (
    <Button
      variant="secondary"
      label={t('staff.editor.saveDraft')}
      isBusy={saveMutation.isPending}
      onPress={() => void form.handleSubmit(submitAsDraft)()}
    />
  );

  return (
    <Screen
      title={t(draft.base ? 'staff.editor.editTitle' : 'staff.broadcasts.new')}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {hasErrors && <FieldError message={t('common.errors.invalid')} />}
          <ButtonRow>
            {!isLargeText && saveDraftButton}
            <Button
              label={t('staff.editor.review')}
              isDisabled={saveMutation.isPending}
              onPress={() => void form.handleSubmit(openReview)()}
            />
          </ButtonRow>
        </>
      }
    >
      <FormProvider {...form}>
        {/* Text typed during a save would be lost when the editor closes. */}
        <View style={[styles.fields, saveMutation.isPending && styles.locked]}>
          {saveMutation.error && (
            <SaveFailureNotice draft={draft} error={saveMutation.error} />
          )}
          {isRestored && <RestoredDraftNotice draft={draft} />}
          {isPublished && <Notice message={t('staff.editor.correctionNote')} />}
          {hasTemplateLink && (
            <ListGroup>
              <ListRow
                icon="article"
                title={t('staff.editor.templates')}
                subtitle={t('staff.editor.templatesHint')}
                onPress={() => navigation.navigate('StaffTemplates')}
              />
            </ListGroup>
          )}
          <View style={styles.category}>
            <CategoryField />
          </View>
          <FormTextField
            control={form.control}
            name="titleJa"
            language="ja"
            label={t('staff.editor.titleJa')}
            maxCharacterCount={MAX_TITLE_LENGTH}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('bodyJa')}
          />
          <FormTextField
            multiline
            control={form.control}
            name="bodyJa"
            language="ja"
            label={t('staff.editor.bodyJa')}
            maxCharacterCount={MAX_BODY_LENGTH}
          />
          {!isPublished && <PushField />}
          <AudioField draft={draft} />
          <TranslationsSection />
          {isLargeText && saveDraftButton}
        </View>
      </FormProvider>
      <ConflictDialog
        draft={draft}
        result={saveMutation.data}
        onClose={saveMutation.reset}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  category: { marginBottom: spacing.sm },
  locked: { pointerEvents: 'none' },
});
