import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { renderRoute } from '../../test/render';

it('limits the back gesture to the edge of the screen', async () => {
  await renderRoute({ name: 'Home' });

  expect(screen.UNSAFE_getByType(ScreenStackItem).props).toMatchObject({
    fullScreenSwipeEnabled: false,
  });
});
