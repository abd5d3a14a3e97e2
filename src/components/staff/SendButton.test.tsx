import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import { SendButton } from './SendButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stays disabled for the duration of a double tap', async () => {
  await renderWithProviders(
    <SendButton
      label="Publish"
      isEmergency={false}
      isRetry={false}
      isBusy={false}
      onPress={jest.fn()}
    />,
  );

  act(() => jest.advanceTimersByTime(500));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
