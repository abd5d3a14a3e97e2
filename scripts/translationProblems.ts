/** One language's messages, by dotted key. Plural keys end in `_one`, `_other` and so on. */
export type Messages = Record<string, string>;

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

export function flattenMessages(tree: object, prefix = ''): Messages {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([name, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : Object.entries(flattenMessages(value, `${prefix}${name}.`)),
    ),
  );
}

/** Compares `messages` in `locale` with the English `reference`. */
export function findTranslationProblems(
  reference: Messages,
  messages: Messages,
  locale: string,
): string[] {
  const expectedMessages = expandPluralForms(reference, locale);
  const problems = Object.keys(messages)
    .filter(key => !(key in expectedMessages))
    .map(key => `${key}: unexpected key`);

  for (const [key, referenceMessage] of Object.entries(expectedMessages)) {
    const message = messages[key];
    const expectedPlaceholders = listPlaceholders(referenceMessage);
    if (!message?.trim()) {
      problems.push(`${key}: missing`);
    } else if (!hasPlaceholders(key, message, expectedPlaceholders, locale)) {
      problems.push(
        `${key}: has placeholders [${listPlaceholders(message).join()}], expected [${expectedPlaceholders.join()}]`,
      );
    }
  }
  return problems;
}

/**
 * Returns the keys of `reference` that `sourceText` names neither as a string
 * literal nor through a template such as `common.hazards.${hazard}`.
 */
export function findUnusedKeys(
  reference: Messages,
  sourceText: string,
): string[] {
  const templatePatterns = [
    ...sourceText.matchAll(/`(\w+\.[^`\n]*\$\{[^`\n]*)`/g),
  ].map(([, template = '']) => {
    const literalParts = template
      .split(/\$\{[^}]*\}/)
      .map(part => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('[\\w.-]+')}$`);
  });
  const baseKeys = new Set(
    Object.keys(reference).map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')),
  );

  return [...baseKeys].filter(
    key =>
      !sourceText.includes(`'${key}'`) &&
      !sourceText.includes(`"${key}"`) &&
      !templatePatterns.some(pattern => pattern.test(key)),
  );
}

/** Maps every key that `locale` needs to the English message that it translates. */
function expandPluralForms(reference: Messages, locale: string): Messages {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  return Object.fromEntries(
    Object.entries(reference).flatMap(([key, message]) => {
      const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
      return baseKey === key
        ? [[key, message]]
        : pluralCategories.map(category => [
            `${baseKey}_${category}`,
            reference[`${baseKey}_other`] ?? message,
          ]);
    }),
  );
}

/** A singular form may omit `count`, unless it also covers 2, as in Tagalog. */
function hasPlaceholders(
  key: string,
  message: string,
  expected: string[],
  locale: string,
): boolean {
  const mayOmitCount =
    key.endsWith('_one') && new Intl.PluralRules(locale).select(2) !== 'one';
  const joinRequired = (names: string[]) =>
    names.filter(name => !(mayOmitCount && name === 'count')).join();
  return joinRequired(listPlaceholders(message)) === joinRequired(expected);
}

function listPlaceholders(message: string): string[] {
  const names = [...message.matchAll(/\{\{\s*(\w+)[^}]*\}\}/g)].map(
    ([, name = '']) => name,
  );
  return [...new Set(names)].sort();
}
