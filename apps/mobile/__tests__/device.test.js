import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import {
  AccessibilityInfo,
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import { linesFor, newPhone, PIANTINI } from '../../server/test/support/client';
import {
  emit,
  field,
  fixAt,
  gone,
  kill,
  onAndroid,
  onIos,
  open,
  post,
  see,
  send,
  server,
  shownModals,
  tap,
  type,
} from './support/phone';

describe('location', () => {
  test('refused, it leaves the list of places', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
    });
    const request = await post();
    await open();
    await see(/No tenemos tu ubicación/);
    await tap('Elegir sector o ciudad');
    await type('Buscar sector, ciudad o provincia', 'piantini');
    await tap(/Piantini/);
    await see(request.title);
  });

  test("with no new fix, the phone's last one serves", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('No fix'));
    Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(PIANTINI));
    const request = await post();
    await open();
    await see(request.title);
  });

  test('once the feed has a place, a start does not ask to switch it on', async () => {
    const mayAsk = () =>
      Location.getCurrentPositionAsync.mock.lastCall[0]
        .mayShowUserSettingsDialog;
    const request = await post();
    await open();
    await see(request.title);
    expect(mayAsk()).toBe(true);
    await open();
    await waitFor(() => expect(mayAsk()).toBe(false));
  });
});

test('a link opens its request, with the feed behind it', async () => {
  const request = await post();
  await open({ link: `requests/${request.id}` });
  await see('Zona aproximada');
  await tap('Volver');
  await see('Cerca de ti');
});

test("the number pad's Next goes to the next row that lacks an answer", async () => {
  const items = ['Cal', 'Yeso', 'Grava'].map(name => ({
    name,
    quantity: 1,
    unit: 'funda',
  }));
  await open({ link: `requests/${(await post({ items })).id}/quote` });
  await type('Precio de Yeso', '300');
  await type('Precio de Cal', '200');
  const box = await field('Precio de Cal');
  expect(box.props).toMatchObject({
    returnKeyType: 'next',
    inputAccessoryViewButtonLabel: 'Siguiente',
  });
  fireEvent(box, 'submitEditing');
  await waitFor(() =>
    expect(
      TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'],
    ).toBe('Precio de Grava'),
  );
});

test('a price is selected as its box takes the focus, and not again while it is typed', async () => {
  await open({ link: `requests/${(await post()).id}/quote` });
  const box = await field('Precio de Cemento gris');
  const selectsAfter = event => {
    fireEvent(box, event);
    return box.props.selectTextOnFocus;
  };
  expect(['focus', 'blur'].map(selectsAfter)).toEqual([false, true]);
});

test('with the keyboard up, the footer sits just above it', async () => {
  const [SCREEN, KEYBOARD, HOME_BAR, GAP] = [844, 300, 34, 12];
  await open({ link: `requests/${(await post()).id}/quote` });
  await field('Precio de Cemento gris');
  const frame = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .findByType('View');
  await act(() =>
    frame.props.onLayout({
      persist() {},
      nativeEvent: { layout: { y: 0, height: SCREEN } },
    }),
  );
  const shown = {
    endCoordinates: { screenY: SCREEN - KEYBOARD, height: KEYBOARD },
  };
  if (Platform.OS === 'ios') await emit('keyboardWillShow', shown);
  await emit('keyboardDidShow', shown);
  await see('Revisar');
  expect(StyleSheet.flatten(frame.props.style).paddingBottom + HOME_BAR).toBe(
    KEYBOARD + GAP,
  );
  await emit('keyboardDidHide', shown);
});

onAndroid('the back button closes a sheet and not the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await open();
  await tap(/^Filtros/);
  await see('Aplicar');
  act(() => shownModals()[0].props.onRequestClose());
  await gone('Aplicar');
  await see('Cerca de ti');
  expect(exitApp).not.toHaveBeenCalled();
});

onAndroid(
  'the back button goes from the code to the phone number, then leaves',
  async () => {
    const phone = newPhone();
    await open({ link: 'sign-in' });
    await type('Teléfono celular', phone);
    await tap('Enviar código');
    await see('Escribe el código');
    await emit('hardwareBackPress');
    expect(await field('Teléfono celular')).toHaveDisplayValue(phone);
    await emit('hardwareBackPress');
    await see('Cerca de ti');
  },
);

onIos(
  'a sheet that is asked for while another closes waits for it',
  async () => {
    await open();
    await tap(/^Filtros/);
    await see('Aplicar');
    const placeButton = await screen.findByRole('button', {
      name: /^Cambiar de lugar/,
    });
    fireEvent.press(placeButton);
    expect(screen.queryByText('Usar mi ubicación')).toBeNull();
    await see('Usar mi ubicación');
  },
);

onIos('VoiceOver says the total once the typing pauses', async () => {
  const say = AccessibilityInfo.announceForAccessibilityWithOptions;
  await open({ link: `requests/${(await post()).id}/quote` });
  await type('Precio de Cemento gris', '450');
  await waitFor(() =>
    expect(say).toHaveBeenLastCalledWith('Total RD$450.00', { queue: true }),
  );
});

test('a screen reader hears of a send, though the screen changes', async () => {
  const shop = await server.signUp({ balanceDop: 1000 });
  await open({ link: `requests/${(await post()).id}/quote`, as: shop });
  await type('Precio de Cemento gris', '450');
  await send();
  await see('Enviada');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Cotización enviada', { priority: 'high' });
});

test('after being killed it is still signed in, and catches up', async () => {
  const request = await post();
  const shop = await server.signUp({ balanceDop: 1000 });
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 2000),
  });
  await open({ link: `quotes/${quote.id}`, as: shop });
  await see('Enviada');
  await kill();
  await server.accept(quote);
  await open({ link: `quotes/${quote.id}` });
  await see('Calle Ejemplo 12, Piantini');
});
