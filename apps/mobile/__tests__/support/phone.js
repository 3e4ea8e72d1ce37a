// What a person does with the app on a phone. Any error or warning in its console fails the test.
import { randomInt } from 'node:crypto';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as Location from 'expo-location';
import { keychain } from 'expo-secure-store';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import {
  connect,
  MATERIALS,
  newPhone,
  PIANTINI,
} from '../../../server/test/support/client';
import { App } from '../../App';
import { queryClient } from '../../src/services/queryCache';
import { tokenVault } from '../../src/services/tokenVault';

configure({ asyncUtilTimeout: 45_000 });
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

export const server = connect(process.env.EXPO_PUBLIC_API_URL);
export const onAndroid = Platform.OS === 'android' ? test : () => {};
export const onIos = Platform.OS === 'ios' ? test : () => {};

/** Under a title of its own, since all the tests share one server. */
export const post = (changes = {}, base = MATERIALS) =>
  server.postRequest(
    { title: `${base.title} ${randomInt(10_000, 99_999)}`, ...changes },
    base,
  );

export const fixAt = ({ lat, lng }) => ({
  coords: { latitude: lat, longitude: lng },
});

/** Ends the app as the system would: only what it stored is left. */
export async function kill() {
  await cleanupAsync();
  await queryClient.cancelQueries();
  queryClient.clear();
}

export async function open({ link, as } = {}) {
  await kill();
  if (as) {
    await tokenVault.write(as.token);
    await AsyncStorage.setItem(
      'cotiza/store/v1/notes/owner',
      JSON.stringify(as.profile.id),
    );
  }
  Linking.getInitialURL.mockResolvedValue(link && `cotiza://app/${link}`);
  render(<App />);
}

export const see = text => screen.findAllByText(text);
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
export const field = label => screen.findByLabelText(label);

export const shownModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

/** A browser draws text that is outside a Text, and a phone does not. */
const strayText = () =>
  screen.UNSAFE_root.findAllByType('View')
    .flatMap(view => view.children)
    .filter(child => typeof child === 'string');

/** An open sheet covers all the rest. */
export async function tap(name, role = 'button') {
  const [control] = await waitFor(() =>
    within(shownModals().at(-1) ?? screen.UNSAFE_root).getAllByRole(role, {
      name,
      disabled: false,
    }),
  );
  expect(strayText()).toEqual([]);
  fireEvent.press(control);
}

export async function type(label, text) {
  fireEvent.changeText(await field(label), text);
}

export async function send() {
  await tap('Revisar y enviar');
  await tap('Enviar');
}

export async function signUp() {
  const phone = newPhone();
  await type('Nombre del negocio', 'Ferretería La Esquina');
  await type('Teléfono celular', phone);
  await tap('Enviar código');
  await see(/Tu código es/);
  const { code } = await server.anyone.get(`/demo/sms/${phone}`);
  await type('Código de 6 dígitos', code);
}

export const emit = (event, payload) =>
  act(async () => DeviceEventEmitter.emit(event, payload));

// A real server answers at moments that no act() can enclose, and react-native-modal uses a deprecated API.
const EXPECTED_NOISE =
  /not wrapped in act|InteractionManager has been deprecated/;
let complaints;

beforeEach(async () => {
  complaints = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => {
      if (!EXPECTED_NOISE.test(parts[0])) complaints.push(format(...parts));
    });
  await AsyncStorage.clear();
  keychain.clear();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(PIANTINI));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(async () => {
  await kill();
  expect(complaints).toEqual([]);
});
