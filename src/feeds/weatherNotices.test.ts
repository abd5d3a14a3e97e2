import i18next from 'i18next';

import { buildWeatherNotice } from '../../test/factories/weather';
import { initializeI18n } from '../i18n';
import { getNoticeAction, getNoticeTitle } from './weatherNotices';

beforeAll(() => initializeI18n('en'));

describe('getNoticeTitle', () => {
  it('reads a colliding code in its own code space', () => {
    const flood = buildWeatherNotice({
      codeSpace: 'river',
      code: '22',
      level: 'advisory',
      alertLevel: 2,
      riverName: '若葉川',
    });

    expect(getNoticeTitle(flood, i18next.t)).toBe(
      'Level 2 Advisory (Flood): 若葉川',
    );
  });

  it('calls an unknown code a warning', () => {
    const notice = buildWeatherNotice({ code: '99', alertLevel: null });

    expect(getNoticeTitle(notice, i18next.t)).toBe('Weather warning (code 99)');
  });
});

describe('getNoticeAction', () => {
  it.each([
    ['15', 'advisory', /^Secure anything outdoors/],
    ['05', 'warning', /^Stay in a sturdy building/],
    ['35', 'emergency', /^Your life is in danger/],
  ] as const)('follows the level of wind code %s', (code, level, expected) => {
    const notice = buildWeatherNotice({ code, level, alertLevel: null });

    expect(getNoticeAction(notice, i18next.t)).toMatch(expected);
  });
});
