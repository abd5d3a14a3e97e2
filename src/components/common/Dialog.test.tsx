import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import type { RootStackParamList } from '../../navigation/routes';
import { Button } from './Button';
import { Dialog, IsContentHiddenContext } from './Dialog';

const dialog = <Dialog isVisible title="Withdraw?" onCancel={() => {}} />;

function ScreenWithDialog() {
  const navigation = useNavigation();
  return (
    <>
      {dialog}
      <Button label="Next" onPress={() => navigation.navigate('Settings')} />
    </>
  );
}

it('is displayed on the focused screen', async () => {
  await renderWithProviders(dialog);

  expect(screen.getByText('Withdraw?')).toBeOnTheScreen();
});

it('is not displayed while its content is hidden', async () => {
  await renderWithProviders(
    <IsContentHiddenContext value>{dialog}</IsContentHiddenContext>,
  );

  expect(screen.queryByText('Withdraw?')).toBeNull();
});

it('is not displayed while another screen has the focus', async () => {
  const Stack = createNativeStackNavigator<RootStackParamList>();
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={ScreenWithDialog} />
      <Stack.Screen name="Settings">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(
    screen.queryByText('Withdraw?', { includeHiddenElements: true }),
  ).toBeNull();
});
