import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import { Text } from './Text';

it('sets a Japanese run inside English text in the Japanese font', async () => {
  await renderWithProviders(<Text>Go to 若葉小学校 now</Text>);

  expect(screen.getByText('若葉小学校')).toHaveStyle({
    fontFamily: 'BIZUDPGothic-Regular',
  });
  expect(screen.getByText(/^Go to/)).toHaveStyle({
    fontFamily: 'Inter-Regular',
  });
});

it('sets Chinese text in the system font', async () => {
  await renderWithProviders(<Text language="zh-Hans">避难所</Text>);

  expect(screen.getByText('避难所')).toHaveStyle({ fontWeight: '400' });
});
