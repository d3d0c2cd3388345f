import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contactOf, digitsOfCode, formatPhone } from './contacts';
import { contactSchema } from './schemas/accounts';

const read = (typed) => contactSchema.validate(contactOf(typed));

test('every way of writing a mobile number gives the same eleven digits', () => {
  const half = fc.stringMatching(/^\d{4}$/);
  const prefix = fc.constantFrom(
    '010',
    '(010)',
    '+82 10',
    '+82-10',
    '+82 (0)10',
    '8210',
    '0082 10',
    '０１０',
    '\u202d010',
  );
  const gap = fc.constantFrom('', '-', ' ', '.', '–', '\u00a0', ' - ');
  fc.assert(
    fc.property(prefix, gap, half, half, (start, between, middle, end) => {
      const phone = `010${middle}${end}`;
      expect(read(` ${[start, middle, end].join(between)} `)).toEqual({
        value: { phone },
      });
      expect(read(formatPhone(phone))).toEqual({ value: { phone } });
    }),
  );
});

test.each([
  '011-123-4567',
  '02-1234-5678',
  '0101234567',
  '010123456789',
  '+1 010 1234 5678',
  'someone',
  'a@b',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  '',
])('%j is not a contact', (typed) => expect(read(typed).error).toBeDefined());

test('an email address loses its case, its padding and full-width letters', () => {
  expect(read(' Home＠Example.COM ')).toEqual({
    value: { email: 'home@example.com' },
  });
});

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['1234567', '123456'],
  ['[Villa] 인증번호 042917 (10분 유효).', '042917'],
  ['Sign-in code for a900101@example.com: 042917', '042917'],
])('the code in %j is %s', (typed, code) =>
  expect(digitsOfCode(typed)).toBe(code),
);
