import { buildBroadcast } from '../../test/factories/broadcasts';
import {
  type FormValues,
  getTranslationState,
  toBroadcastContent,
  toFormValues,
  validFormValuesSchema,
} from './formValues';

function buildValues(overrides: Partial<FormValues> = {}): FormValues {
  return { ...toFormValues(buildBroadcast(), false), ...overrides };
}

function listErrors(values: FormValues): string[] {
  const { error } = validFormValuesSchema.safeParse(values);
  return (error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
}

describe('validFormValuesSchema', () => {
  it('counts code points after trimming', () => {
    const values = buildValues({ titleJa: `\u3000${'𠮷'.repeat(80)}\n` });

    expect(listErrors(values)).toEqual([]);
  });

  it.each([
    ['titleJa: too_long', { titleJa: 'あ'.repeat(81) }],
    ['titleJa: required', { titleJa: ' \u3000' }],
    ['bodyJa: too_long', { bodyJa: 'あ'.repeat(2001) }],
    ['bodyJa: invalid', { bodyJa: 'a\0' }],
  ])('reports %s', (expectedError, overrides) => {
    expect(listErrors(buildValues(overrides))).toEqual([expectedError]);
  });

  it('requires the body of a translation that has a title', () => {
    const values = buildValues();
    values.translations.vi.title = 'Mất nước';

    expect(listErrors(values)).toEqual(['translations.vi.body: required']);
  });
});

describe('translations', () => {
  it('are left out after the Japanese text changes', () => {
    const values = buildValues({ bodyJa: '午前10時から断水します。' });

    expect(toBroadcastContent(values).translations).toEqual({});
  });

  it('stay current when only surrounding whitespace changes', () => {
    const values = buildValues({ bodyJa: `${buildBroadcast().bodyJa}\n` });

    expect(getTranslationState(values, 'en')).toBe('current');
  });
});
