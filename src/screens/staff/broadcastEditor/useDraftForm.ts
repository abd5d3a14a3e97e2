import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  formValuesSchema,
  hasText,
  validFormValuesSchema,
} from '../../../broadcastEditing/formValues';
import {
  deleteLocalDraft,
  type LocalDraft,
  refreshLocalDraft,
  storeLocalDraft,
  useLocalDraft,
} from '../../../broadcastEditing/localDraftStore';

/** Returns the editor's form, whose every change is stored as a local draft. */
export function useDraftForm(createDraft: () => LocalDraft) {
  const [initialDraft] = useState(createDraft);
  const draft = useLocalDraft(initialDraft.id) ?? initialDraft;
  const form = useForm({
    resolver: zodResolver(validFormValuesSchema),
    defaultValues: initialDraft.values,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          // Registering a field also calls back, without a name.
          if (name === undefined) {
            return;
          }
          // Parsing copies the values, which the form mutates in place.
          const changedDraft = {
            ...refreshLocalDraft(initialDraft),
            values: formValuesSchema.parse(values),
          };
          if (isBlank(changedDraft)) {
            deleteLocalDraft(changedDraft.id);
          } else {
            storeLocalDraft(changedDraft);
          }
        },
      }),
    [form, initialDraft],
  );

  return { form, draft };
}

function isBlank({ values, base, unconfirmedAttempts }: LocalDraft): boolean {
  return !hasText(values) && base === null && unconfirmedAttempts.length === 0;
}
