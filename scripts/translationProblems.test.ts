import {
  findTranslationProblems,
  findUnusedKeys,
  flattenMessages,
} from './translationProblems';

const pluralReference = {
  'a.days_one': 'One day',
  'a.days_other': '{{count}} days',
};

describe('flattenMessages', () => {
  it('joins nested names with dots', () => {
    expect(flattenMessages({ a: { b: { c: 'x' }, d: 'y' } })).toEqual({
      'a.b.c': 'x',
      'a.d': 'y',
    });
  });
});

describe('findTranslationProblems', () => {
  it('reports a missing key', () => {
    expect(findTranslationProblems({ 'a.b': 'Save' }, {}, 'ja')).toEqual([
      'a.b: missing',
    ]);
  });

  it('reports a key that English lacks', () => {
    expect(findTranslationProblems({}, { 'a.b': '保存' }, 'ja')).toEqual([
      'a.b: unexpected key',
    ]);
  });

  it('reports a mismatched placeholder', () => {
    const problems = findTranslationProblems(
      { 'a.b': 'As of {{time}}' },
      { 'a.b': '{{date}} 時点' },
      'ja',
    );

    expect(problems).toEqual(['a.b: has placeholders [date], expected [time]']);
  });

  it('reports a plural form that only the translation needs', () => {
    const messages = {
      'a.days_one': 'Un jour',
      'a.days_other': '{{count}} jours',
    };

    expect(findTranslationProblems(pluralReference, messages, 'fr')).toEqual([
      'a.days_many: missing',
    ]);
  });

  it('accepts a single plural form in Japanese', () => {
    expect(
      findTranslationProblems(
        pluralReference,
        { 'a.days_other': '{{count}}日' },
        'ja',
      ),
    ).toEqual([]);
  });

  it('requires the count in a Tagalog singular form', () => {
    const messages = {
      'a.days_one': 'Isang araw',
      'a.days_other': '{{count}} araw',
    };

    expect(findTranslationProblems(pluralReference, messages, 'fil')).toEqual([
      'a.days_one: has placeholders [], expected [count]',
    ]);
  });
});

describe('findUnusedKeys', () => {
  it('reports a key that is only the prefix of a used one', () => {
    expect(
      findUnusedKeys({ 'a.save': '', 'a.saved': '' }, "t('a.saved')"),
    ).toEqual(['a.save']);
  });

  it('counts the keys that match a template as used', () => {
    const reference = { 'a.flood.title': '', 'a.flood.body': '' };

    expect(findUnusedKeys(reference, 't(`a.${hazard}.title`)')).toEqual([
      'a.flood.body',
    ]);
  });

  it('matches plural forms by their base key', () => {
    expect(findUnusedKeys(pluralReference, "t('a.days', { count })")).toEqual(
      [],
    );
  });
});
