import { getDevice } from '@/device';

import { restoreLogin, useLoginStore } from './login';

it('starts signed out when the secure store cannot be read', async () => {
  useLoginStore.setState({ isRestored: false, login: null });
  jest.spyOn(getDevice().secureStore, 'getItem').mockRejectedValueOnce(new Error('decryption failed'));

  await restoreLogin();

  expect(useLoginStore.getState()).toMatchObject({ isRestored: true, login: null });
});
