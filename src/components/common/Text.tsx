import { Children, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useLanguage } from '../../i18n';
import { getIntlLocale, type Language } from '../../i18n/languages';
import {
  type ColorName,
  type FontWeight,
  getFontStyle,
  TextScaleContext,
  type TextVariant,
  typography,
  usesLatinScript,
  useTheme,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** The content's language, when it is not the interface language. */
  language?: Language;
}

// CJK punctuation, kana, kanji and full-width forms, as one capture group.
const JAPANESE_RUN_PATTERN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+)/;

export function Text({
  variant = 'body',
  color = 'text',
  weight = typography[variant].weight,
  align,
  language,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const interfaceLanguage = useLanguage();
  const contentLanguage = language ?? interfaceLanguage;
  const { fontSize, lineHeight } = typography[variant];
  const textScale = Math.min(
    use(TextScaleContext),
    props.maxFontSizeMultiplier ?? Infinity,
  );

  return (
    <NativeText
      accessibilityLanguage={getIntlLocale(contentLanguage)}
      lineBreakStrategyIOS={
        contentLanguage === 'ko' ? 'hangul-word' : 'standard'
      }
      {...props}
      style={[
        getFontStyle(contentLanguage, weight),
        {
          color: colors[color],
          fontSize: fontSize * textScale,
          lineHeight: lineHeight * textScale,
          textAlign: align,
        },
        style,
      ]}
    >
      {usesLatinScript(contentLanguage)
        ? applyJapaneseFont(children, weight)
        : children}
    </NativeText>
  );
}

/**
 * Sets Japanese runs in the Japanese font. Inter has no kanji, and the system
 * fallback draws Chinese glyph forms on a device that is not set to Japanese.
 */
function applyJapaneseFont(children: ReactNode, weight: FontWeight): ReactNode {
  return Children.map(children, child => {
    if (typeof child !== 'string' || !JAPANESE_RUN_PATTERN.test(child)) {
      return child;
    }
    return child.split(JAPANESE_RUN_PATTERN).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <NativeText key={index} style={getFontStyle('ja', weight)}>
          {run}
        </NativeText>
      ),
    );
  });
}
