import { Linking } from 'react-native';

import { dial } from '../../services/device/dialer';

test('opens the dialler on the number', async () => {
  await dial('+61491570156');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+61491570156');
});

test('a device with no dialler gives the number to ring', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(dial('+61491570156')).rejects.toThrow('Ring +61491570156');
});
