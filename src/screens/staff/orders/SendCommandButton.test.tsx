import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/render';
import type { OrderCommand } from '../../../orders/orderCommand';
import { SendCommandButton } from './SendCommandButton';

const COMMAND: OrderCommand = {
  kind: 'lift',
  input: { hazard: 'flood', districtIds: ['narato'], reason: 'ended' },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SendCommandButton', () => {
  it('stays disabled for the duration of a double tap', async () => {
    await renderWithProviders(
      <SendCommandButton
        command={COMMAND}
        isRetry={false}
        isBusy={false}
        onPress={jest.fn()}
      />,
    );

    act(() => jest.advanceTimersByTime(500));

    expect(
      screen.getByRole('button', { name: 'Lift the order' }),
    ).toBeDisabled();
  });
});
