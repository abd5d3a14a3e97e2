import { onlineManager } from '@tanstack/react-query';

import { initializeI18n } from '.';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

beforeAll(() => initializeI18n('en'));
afterEach(() => onlineManager.setOnline(true));

describe('getErrorMessage', () => {
  it.each([
    [null, 'unreachable', "Can't reach the town's server"],
    [503, 'unexpected', "Can't reach the town's server"],
    [409, 'version_conflict', 'Someone else has changed this in the meantime.'],
    [403, 'forbidden', "Your account isn't allowed to do this."],
    [418, 'unknown_code', 'Something went wrong. Try again.'],
  ])('describes status %s with code %s', (status, code, expectedMessage) => {
    expect(getErrorMessage({ status, code, fieldErrors: [] })).toBe(
      expectedMessage,
    );
  });

  it('names the connection when the device is offline', () => {
    onlineManager.setOnline(false);

    expect(
      getErrorMessage({ status: null, code: 'unreachable', fieldErrors: [] }),
    ).toBe('No internet connection');
  });
});

describe('getFieldErrorMessage', () => {
  it('does not show an unknown code to the user', () => {
    expect(getFieldErrorMessage('unknown_rule')).toBe("This isn't valid.");
  });

  it('returns translated text unchanged', () => {
    expect(getFieldErrorMessage('町の外です。')).toBe('町の外です。');
  });
});
