import { TurboModuleRegistry } from 'react-native';

import type * as DocumentPickerModule from './documentPicker';

// The library's JavaScript runs for real; only its native module is replaced.
const pickNatively = jest.fn();
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce({ pick: pickNatively } as object);
const picker = jest
  .requireActual<typeof DocumentPickerModule>('./documentPicker')
  .createNativeDocumentPicker();

describe('createNativeDocumentPicker', () => {
  it('resolves to null when the user cancels', async () => {
    pickNatively.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(picker.pickDocument('audio')).resolves.toBeNull();
  });

  it('rejects on any other error', async () => {
    pickNatively.mockRejectedValue(new Error('No presenter'));

    await expect(picker.pickDocument('audio')).rejects.toThrow('No presenter');
  });

  it('gives the multipart file a content type when the provider reports none', async () => {
    pickNatively.mockResolvedValue([
      { uri: 'content://1', name: 'a.mp3', type: null, size: 3 },
    ]);
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');

    const document = await picker.pickDocument('audio');
    document?.appendTo(formData, 'file');

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'content://1',
      name: 'a.mp3',
      type: 'application/octet-stream',
    });
  });
});
