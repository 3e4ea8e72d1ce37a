import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaymentPage } from '../src/components/wallet/PaymentPage';

const GATEWAY = 'https://cards.example/pay/1';

const view = () => screen.UNSAFE_getByType('WebView');

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'after %s, the page opens in a new view',
  event => {
    render(<PaymentPage url={GATEWAY} label="Pago" />);
    const dead = view();
    fireEvent(dead, event);
    expect(view() === dead).toBe(false);
  },
);
