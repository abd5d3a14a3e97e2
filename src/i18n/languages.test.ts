import {
  type DeviceLocale,
  type Language,
  selectInitialLanguage,
} from './languages';

describe('selectInitialLanguage', () => {
  it.each<[DeviceLocale, Language]>([
    [{ languageCode: 'ja', countryCode: 'JP' }, 'ja'],
    [{ languageCode: 'fil', countryCode: 'PH' }, 'tl'],
    [{ languageCode: 'pt', countryCode: 'BR' }, 'pt'],
    [{ languageCode: 'zh', countryCode: 'TW' }, 'zh-Hant'],
    [{ languageCode: 'zh', countryCode: 'HK' }, 'zh-Hant'],
    [{ languageCode: 'zh', countryCode: 'MO' }, 'zh-Hant'],
    [{ languageCode: 'zh', countryCode: 'SG' }, 'zh-Hans'],
    [{ languageCode: 'zh', scriptCode: 'Hant', countryCode: 'JP' }, 'zh-Hant'],
    [{ languageCode: 'zh', scriptCode: 'Hans', countryCode: 'HK' }, 'zh-Hans'],
    [{ languageCode: 'de' }, 'en'],
  ])('maps %j to %s', (locale, expectedLanguage) => {
    expect(selectInitialLanguage([locale])).toBe(expectedLanguage);
  });

  it('skips an unsupported language for the next preference', () => {
    expect(
      selectInitialLanguage([{ languageCode: 'ne' }, { languageCode: 'ja' }]),
    ).toBe('ja');
  });
});
