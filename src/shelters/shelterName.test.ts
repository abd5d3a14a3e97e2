import { buildShelter } from '../../test/factories/shelters';
import { getShelterName, sortByName } from './shelterName';

describe('getShelterName', () => {
  it('keeps the Japanese name beside a translation', () => {
    expect(getShelterName(buildShelter(), 'en')).toMatchObject({
      text: 'School',
      signName: '若葉小学校',
    });
  });

  it('falls back to Japanese, not English, without a translation', () => {
    expect(getShelterName(buildShelter(), 'vi')).toMatchObject({
      text: '若葉小学校',
      language: 'ja',
      isTranslationMissing: true,
    });
  });

  it('misses no translation in Japanese', () => {
    expect(
      getShelterName(buildShelter({ names: {} }), 'ja').isTranslationMissing,
    ).toBe(false);
  });
});

describe('sortByName', () => {
  it('orders Japanese names by their reading', () => {
    const first = buildShelter({
      nameJa: '朝日向公民館',
      nameKana: 'あさひなたこうみんかん',
    });
    const second = buildShelter({
      nameJa: '一本松集会所',
      nameKana: 'いっぽんまつしゅうかいじょ',
    });

    expect(sortByName([second, first], 'ja')).toEqual([first, second]);
  });

  it('orders accented names by the rules of the language', () => {
    const first = buildShelter({ names: { fr: 'École' } });
    const second = buildShelter({ names: { fr: 'Mairie' } });

    expect(sortByName([second, first], 'fr')).toEqual([first, second]);
  });

  it('puts untranslated names after translated ones', () => {
    const translated = buildShelter({ names: { 'zh-Hans': '中学' } });
    const untranslated = buildShelter({ names: {}, nameKana: 'あ' });

    expect(sortByName([untranslated, translated], 'zh-Hans')).toEqual([
      translated,
      untranslated,
    ]);
  });
});
