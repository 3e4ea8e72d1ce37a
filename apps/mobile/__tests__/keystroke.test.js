import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EditorFooter } from '../src/components/editor/EditorFooter';
import { field, open, post, type } from './support/phone';

// An element gets a new props object exactly when whatever draws it has rendered again.
const drawn = () =>
  new Map(
    screen.UNSAFE_root.findAll(node => typeof node.type === 'string').map(
      node => [node, node.props],
    ),
  );

function partOf(node) {
  if (!node) return 'elsewhere';
  if (node.type === EditorFooter) return 'footer';
  if (node.props.testID === 'price-row')
    return node.findByType('TextInput').props['aria-label'];
  return partOf(node.parent);
}

test('a keystroke in a list of 500 renders its own row and the footer, nothing else', async () => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    name: `Tornillo ${index + 1}`,
    quantity: 2,
    unit: 'cajas',
  }));
  const request = await post({ items });
  await open({ link: `requests/${request.id}/quote` });
  await field('Precio de Tornillo 5');
  await type('Precio de Tornillo 2', '4');
  const box = await field('Precio de Tornillo 2');

  // A keystroke also flushes whatever an answer from the server left waiting, so type until the
  // screen is quiet. Anything that keystrokes themselves redraw would show every time.
  let price = 4;
  await waitFor(() => {
    const before = drawn();
    fireEvent.changeText(box, String(++price));
    const redrawn = [...drawn()].filter(
      ([node, props]) => before.get(node) !== props,
    );
    expect(new Set(redrawn.map(([node]) => partOf(node)))).toEqual(
      new Set(['Precio de Tornillo 2', 'footer']),
    );
  });
  expect(screen.getByTestId('editor-footer')).toHaveTextContent(
    `RD$${price * 2}.00`,
    { exact: false },
  );
  expect(screen.getAllByTestId('price-row').length).toBeLessThan(40);
});
