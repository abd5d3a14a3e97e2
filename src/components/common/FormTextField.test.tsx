import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithProviders } from '../../../test/render';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

function TitleForm() {
  const { control, setError } = useForm({ defaultValues: { title: '' } });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxCharacterCount={80}
      />
      <Button
        label="Reject"
        onPress={() => setError('title', { message: 'too_long' })}
      />
    </>
  );
}

it('counts code points after trimming', async () => {
  await renderWithProviders(<TitleForm />);

  fireEvent.changeText(screen.getByLabelText('Title'), ' 𠮷𠮷 ');

  expect(screen.getByText('2 / 80')).toBeOnTheScreen();
});

it('translates an error code with the limit', async () => {
  await renderWithProviders(<TitleForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 80 characters or fewer.',
  );
});
