import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { toApiError } from '../../../api/errors';
import type { Shelter } from '../../../api/shelters';
import {
  FieldError,
  MAX_HEADER_FONT_SCALE,
  showToast,
  Text,
} from '../../../components/common';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';
import { useSetShelterStatus } from '../../../queries/staffShelters';
import type { ShelterStatus } from '../../../shelters/shelterStatus';
import {
  radii,
  sizes,
  spacing,
  type Tone,
  useIsLargeText,
  useTheme,
} from '../../../theme';
import {
  buildStatusInput,
  type StatusChoice,
  statusChoices,
} from './statusInput';

interface StatusControlProps {
  /** The accessible name. */
  label: string;
  shelters: readonly Shelter[];
  /** The highlighted choice. Without one, the choices are plain buttons. */
  value?: ShelterStatus;
  /** False while `value` may be outdated, which removes its colour. */
  isConfirmed?: boolean;
  onSaved?: () => void;
}

const CHOICE_TONES: Record<StatusChoice, Tone> = {
  closed: 'neutral',
  open: 'success',
  crowded: 'caution',
  full: 'emergency',
};

/** Saves a status for `shelters` with one tap. The highlight moves once the server has confirmed. */
export function StatusControl({
  label,
  shelters,
  value,
  isConfirmed = true,
  onSaved,
}: StatusControlProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const setStatus = useSetShelterStatus();
  const [lastChoice, setLastChoice] = useState<StatusChoice>();
  const hasValue = value !== undefined;

  async function saveChoice(choice: StatusChoice) {
    setLastChoice(choice);
    try {
      await setStatus.mutateAsync(buildStatusInput(shelters, choice));
      onSaved?.();
    } catch {
      // A request takes seconds to fail, by when this control may be out of view.
      showToast(`${label}\n${t('staffShelters.status.failed')}`, 'error');
    }
  }

  return (
    <View style={styles.container}>
      <View
        role={hasValue ? 'radiogroup' : 'group'}
        aria-label={label}
        style={styles.choices}
      >
        {statusChoices.map(choice => {
          const isSelected = choice === value;
          const isSaving = setStatus.isPending && choice === lastChoice;
          const tone = isConfirmed ? CHOICE_TONES[choice] : 'neutral';
          const isTinted = isSelected || !hasValue;
          const text = t(`shelters.status.${choice}`);
          return (
            <Pressable
              key={choice}
              role={hasValue ? 'radio' : 'button'}
              aria-label={text}
              aria-checked={hasValue ? isSelected : undefined}
              aria-busy={isSaving}
              disabled={setStatus.isPending}
              onPress={() => void saveChoice(choice)}
              style={({ pressed }) => [
                styles.choice,
                isLargeText && (hasValue ? styles.fullWidth : styles.halfWidth),
                { borderColor: isSelected ? colors[tone] : colors.border },
                isSelected && styles.selected,
                isTinted && { backgroundColor: colors[`${tone}Tint`] },
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="secondary"
                weight={isTinted ? 'semibold' : 'medium'}
                color={isTinted ? tone : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={
                  hasValue ? undefined : MAX_HEADER_FONT_SCALE
                }
                style={isSaving && styles.hidden}
              >
                {text}
              </Text>
              {isSaving && (
                <ActivityIndicator
                  aria-hidden
                  color={colors.primary}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </Pressable>
          );
        })}
      </View>
      {setStatus.error && (
        <FieldError
          message={[
            t('staffShelters.status.failed'),
            getWriteErrorMessage(toApiError(setStatus.error)),
          ]
            .filter(Boolean)
            .join('\n')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  fullWidth: { minWidth: '100%' },
  halfWidth: { minWidth: '48%' },
  selected: { borderWidth: 2, paddingHorizontal: spacing.xs },
  pressed: { opacity: 0.6 },
  hidden: { opacity: 0 },
});
