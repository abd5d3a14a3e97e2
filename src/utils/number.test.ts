import { formatFileSize } from './number';

describe('formatFileSize', () => {
  it.each([
    [0, 'en', '0 KB'],
    [1, 'en', '1 KB'],
    [3_355_443, 'en', '3.2 MB'],
    [3_355_443, 'vi', '3,2 MB'],
  ] as const)(
    'formats %d bytes in %s as %s',
    (byteCount, language, expectedText) => {
      expect(formatFileSize(byteCount, language)).toBe(expectedText);
    },
  );
});
