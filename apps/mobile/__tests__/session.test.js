import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';
import { kill, open, see, server } from './support/phone';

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
