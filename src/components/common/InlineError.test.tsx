import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { InlineError } from './InlineError';

it('announces that the server is unreachable', async () => {
  await renderWithProviders(<InlineError onRetry={jest.fn()} />);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Can't reach the town's server", { queue: true });
});

it('names the connection instead of the server when offline', async () => {
  const { services } = await renderWithProviders(
    <InlineError onRetry={jest.fn()} />,
  );

  act(() => services.networkStatus.setOnline(false));

  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
});
