import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaymentPage } from '../src/components/wallet/PaymentPage';

const GATEWAY = 'https://cards.example/pay/1';
const DEMO = 'http://demo.example:3000/demo/pay/1';

const view = () => screen.UNSAFE_getByType('WebView');

test.each([
  [GATEWAY, { url: GATEWAY }, true],
  ['https://Cards.example:443/pay/1', { url: GATEWAY }, true],
  [GATEWAY, { url: 'https://cards.example.other.example/pay/1' }, false],
  [GATEWAY, { url: 'https://bank.example/3ds' }, false],
  [GATEWAY, { url: 'https://bank.example/3ds', isTopFrame: false }, true],
  [GATEWAY, { url: 'about:blank', isTopFrame: false }, true],
  [GATEWAY, { url: 'http://cards.example/pay/1' }, false],
  [GATEWAY, { url: 'intent://pay#Intent;scheme=https;end' }, false],
  [GATEWAY, { url: 'cotiza://app/profile/delete' }, false],
  [DEMO, { url: `${DEMO}/succeeded` }, true],
  [DEMO, { url: 'tel:8095550100' }, false],
])('%s may lead to %j: %s', (url, request, mayLoad) => {
  render(<PaymentPage url={url} label="Pago" />);
  expect(view().props.onShouldStartLoadWithRequest(request)).toBe(mayLoad);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'after %s, the page opens in a new view',
  event => {
    render(<PaymentPage url={GATEWAY} label="Pago" />);
    const dead = view();
    fireEvent(dead, event);
    expect(view() === dead).toBe(false);
  },
);
