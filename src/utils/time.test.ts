import { initializeI18n } from '../i18n';
import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatRelativeTime,
  formatTime,
  formatTimestamp,
} from './time';

const TOKYO_OFFSET_MINUTES = -540;
/** 10 October, 2:09 in Tokyo. */
const NOW = Date.parse('2026-10-09T17:09:00Z');

function mockDeviceOffset(offsetMinutes: number) {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(offsetMinutes);
}

beforeAll(() => initializeI18n('en'));
beforeEach(() => mockDeviceOffset(TOKYO_OFFSET_MINUTES));
afterEach(() => jest.restoreAllMocks());

describe('formatTime', () => {
  it('shows 17:00 UTC as 2:00', () => {
    expect(formatTime('2026-10-09T17:00:00Z', 'en')).toBe('2:00');
  });

  it('labels the zone when the device is in another one', () => {
    mockDeviceOffset(0);

    expect(formatTime('2026-10-09T17:00:00Z', 'ja')).toBe('2:00（日本時間）');
  });
});

describe('formatDay', () => {
  it.each([
    ['2026-10-09T15:00:00Z', 'Today'],
    ['2026-10-09T14:59:59Z', 'Yesterday'],
    ['2026-10-07T15:00:00Z', 'Thursday, October 8'],
    ['2025-10-09T17:00:00Z', 'Friday, October 10, 2025'],
  ])('names the Tokyo day of %s as %s', (instant, expectedText) => {
    expect(formatDay(instant, 'en', NOW)).toBe(expectedText);
  });

  it('formats a Tagalog date', () => {
    expect(formatDay('2026-10-07T15:00:00Z', 'tl', NOW)).toBe(
      'Huwebes, Oktubre 8',
    );
  });
});

describe('formatDateTime', () => {
  it('names the day before the time', () => {
    expect(formatDateTime('2026-10-09T17:05:00Z', 'vi', NOW)).toBe(
      'Hôm nay 2:05',
    );
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['2026-10-09T17:05:00Z', '2:05'],
    ['2026-10-08T17:05:00Z', 'Oct 9 2:05'],
  ])('adds the date to %s unless it is today', (instant, expectedText) => {
    expect(formatTimestamp(instant, 'en', NOW)).toBe(expectedText);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2026-10-09T17:10:00Z', 'just now'],
    ['2026-10-09T17:05:00Z', '4 min ago'],
    ['2026-10-09T16:00:00Z', '1 hour ago'],
    ['2026-10-08T14:00:00Z', '2 days ago'],
  ])('describes %s as %s', (instant, expectedText) => {
    expect(formatRelativeTime(instant, 'en', NOW)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it('rounds down and pads the seconds', () => {
    expect(formatDuration(65.9)).toBe('1:05');
  });
});
