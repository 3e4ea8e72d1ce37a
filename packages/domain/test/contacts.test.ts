import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, maskContacts, maskTypedFields, parsePhone } from '../src';
import { forAll } from './property';

const gap = fc.constantFrom(
  '',
  ' ',
  '-',
  '.',
  ' - ',
  '/',
  '\u00a0',
  '\u2011',
  '\u200b',
);
const typedPhones = fc
  .tuple(
    fc.constantFrom('', '1', '+1', '001'),
    fc.constantFrom('809', '829', '849'),
    fc.constantFrom(['', ''], ['(', ')'], ['( ', ' )']),
    fc.stringMatching(/^\d{7}$/),
    gap,
    gap,
  )
  .map(([country, area, [open, close], digits, first, second]) => ({
    phone: `+1${area}${digits}`,
    text: `${country && `${country} `}${open}${area}${close}${close ? ' ' : first}${digits.slice(0, 3)}${second}${digits.slice(3)}`,
  }));

test.each([
  '(829) 555-0123',
  '1-829-555-0123',
  '829 555 0123',
  '+18295550123',
  '+829 555 0123',
  '\u202a+1 (829) 555‑0123\u202c',
])('%s is the same number', text => {
  expect(parsePhone(text)).toEqual({ ok: true, phone: '+18295550123' });
});

test.each([
  ['+1 212 555 0123', 'phone_not_dominican'],
  ['+34 600 000 000', 'phone_not_dominican'],
  ['829 555 012', 'phone_invalid'],
  ['829 555 01234', 'phone_invalid'],
  ['', 'phone_invalid'],
])('%s is refused as %s', (text, problem) => {
  expect(parsePhone(text)).toEqual({ ok: false, problem });
});

test('a number reads the same however it is typed, and as the app shows it', () => {
  forAll(typedPhones, ({ phone, text }) => {
    expect(parsePhone(text).phone).toBe(phone);
    expect(parsePhone(formatPhone(phone)).phone).toBe(phone);
  });
});

test('a number that could sign in is masked wherever it stands in a text', () => {
  const words = fc.constantFrom(
    '',
    'Llame al ',
    'tel:',
    'wa.me/',
    '20 fundas, ',
  );
  forAll(typedPhones, words, ({ text }, before) => {
    const masked = maskContacts(`${before}${text}, gracias`);
    expect(masked.slice(before.length)).toMatch(/^\D*•••, gracias$/);
    expect(masked.startsWith(before)).toBe(true);
  });
});

test.each([
  'ventas@example.com',
  'Ana.Pérez+obra@correo.example.com.do',
  'ventas@ferretería.example',
  '0018095550142',
  '8 0 9 5 5 5 0 1 4 2',
  '809 555 01 42',
])('%s is masked', text => {
  expect(maskContacts(`Escriba a ${text} hoy`)).toBe('Escriba a ••• hoy');
});

test.each([
  '82921-60010',
  '90915-YZZE1',
  '7809555014299',
  'varilla 3/8 x 20',
  'RD$809,555.01',
  '10@450.00',
  '205/55 R16',
])('%s is left alone', text => {
  expect(maskContacts(text)).toBe(text);
});

test('typed fields are masked at any depth, and nothing else is', () => {
  const phone = '809-555-0142';
  expect(
    maskTypedFields({
      note: phone,
      lines: [{ itemId: phone, brand: phone }],
      visit: null,
    }),
  ).toEqual({
    note: '•••',
    lines: [{ itemId: phone, brand: '•••' }],
    visit: null,
  });
});
