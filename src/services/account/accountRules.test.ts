import { emailFormSchema, extractCode, nicknameFormSchema } from './accountRules';

test.each(['123 456', ' 123456\n', '123-456', 'Code: 123456 (valid for 10 minutes)'])(
  'extracts the code from %j',
  (text) => expect(extractCode(text)).toBe('123456'),
);

test.each([
  [' Alice@Example.com ', true],
  ['алиса@почта.рф', true],
  ['alice@example', false],
  ['alice example.com', false],
])('address %j is valid: %s', (email, isValid) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(isValid);
});

test.each([
  ['abc', true],
  [' ab ', false],
  ['🚗'.repeat(20), true],
  ['a'.repeat(21), false],
])('nickname %j is valid: %s', (nickname, isValid) => {
  expect(nicknameFormSchema.safeParse({ nickname }).success).toBe(isValid);
});
