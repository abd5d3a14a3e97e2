import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useLanguage } from '../../i18n';
import type { Language } from '../../i18n/languages';
import {
  getFontStyle,
  radii,
  sizes,
  spacing,
  TextScaleContext,
  typography,
  useTheme,
} from '../../theme';
import { formatNumber } from '../../utils/number';
import { countCharacters } from '../../utils/text';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** A translated validation message. */
  error?: string;
  /** Shows a character count. Typing past the limit is not prevented. */
  maxCharacterCount?: number;
  /** The content's language, when it is not the interface language. */
  language?: Language;
  /** A control inside the field, such as an IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  maxCharacterCount,
  language,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const interfaceLanguage = useLanguage();
  const fontSize = typography.body.fontSize * use(TextScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.emergency : validBorderColor,
          },
          isFocused && {
            boxShadow: `0 0 0 3px ${error ? colors.emergencyTint : colors.infoTint}`,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { lineHeight: fontSize * 1.5 },
            ],
            getFontStyle(language ?? interfaceLanguage, 'regular'),
            { color: colors.text, fontSize },
            style,
          ]}
        />
        {trailing}
      </View>
      {error || hint || maxCharacterCount ? (
        <View style={styles.footer}>
          <View style={styles.messages}>
            <FieldError message={error} />
            {hint && !error ? (
              <Text variant="secondary" color="textSecondary">
                {hint}
              </Text>
            ) : null}
          </View>
          {maxCharacterCount ? (
            <CharacterCount
              text={inputProps.value ?? ''}
              limit={maxCharacterCount}
            />
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

function CharacterCount({ text, limit }: { text: string; limit: number }) {
  const language = useLanguage();
  const characterCount = countCharacters(text);

  return (
    <Text
      variant="secondary"
      color={characterCount > limit ? 'emergency' : 'textSecondary'}
    >
      {`${formatNumber(characterCount, language)} / ${formatNumber(limit, language)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // The frame draws the focus indicator, so the input's own outline is off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 152, textAlignVertical: 'top' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  messages: { flexGrow: 1, flexShrink: 1 },
});
