import { emailFormSchema, extractSignInCode } from './signInForm';

test.each(['123456', '123 456', ' 123-456\n', 'Valid for 10 minutes: 123456.'])(
  'the code is extracted from %j',
  (text) => {
    expect(extractSignInCode(text)).toBe('123456');
  },
);

test('a partly typed code is kept', () => {
  expect(extractSignInCode('12')).toBe('12');
});

test('an email address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Pat@Example.com ' }).email).toBe('pat@example.com');
});

test.each(['pat', 'pat@example', 'pat@example,com', 'pat @example.com'])(
  '%j is refused as an email address',
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);
