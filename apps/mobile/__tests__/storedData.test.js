import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { field, open, see, tap } from './support/phone';
// Phones hold data like this. Never edit it: a release that stores something else adds a file.
import stored from './support/storedByVersion1.json';

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

test('the place, filters and language that version 1 stored still apply', async () => {
  await open();
  await see(/Santiago/);
  await tap(/^Filters/);
  await see('Within 5 km');
  expect(screen.getByRole('checkbox', { name: 'Pickup' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Brakes/ })).toBeChecked();
});

test('a draft that version 1 stored opens whole, even beside a damaged entry', async () => {
  await AsyncStorage.setItem('cotiza/store/v1/drafts/quote:cut', '{"id":"quo');
  await open({ link: 'quotes' });
  await tap(/Ruido al frenar/);
  for (const [label, value] of Object.entries({
    'Price of Pastillas': '1,250.50',
    'Price of Líquido de frenos': '400.00',
    'Task 1': 'Cambio de pastillas',
    'Price of labour': '3,000.00',
    'Visit fee': '500.00',
    'Note for the customer': 'Traiga la matrícula.',
  }))
    expect(await field(label)).toHaveDisplayValue(value);
  await screen.findByLabelText('Remove the time Thu, Jan 7 · 8–10 a.m.');
  expect(screen.getByTestId('editor-footer')).toHaveTextContent(
    'Partial3 of 3 answeredRD$6,401.00',
  );
});
