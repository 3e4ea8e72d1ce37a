import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';
import { tokenVault } from '../src/services/tokenVault';
import {
  kill,
  open,
  post,
  see,
  send,
  server,
  signUp,
  type,
} from './support/phone';

test('a new install does not take up the session that the keychain kept', async () => {
  const shop = await server.signUp();
  await open({ link: 'profile', as: shop });
  await see(shop.profile.businessName);
  await kill();
  await AsyncStorage.clear();

  await open({ link: 'profile' });
  await see('Ya tengo cuenta');
  expect(keychain.size).toBe(0);
});

test('a keystore that cannot be written does not stop a sign-up or its quote', async () => {
  jest
    .spyOn(tokenVault, 'write')
    .mockRejectedValueOnce(new Error('No keystore'));
  await open({ link: `requests/${(await post()).id}/quote` });
  await type('Precio de Cemento gris', '450');
  await send();
  await signUp();
  await see('Enviada');
});
