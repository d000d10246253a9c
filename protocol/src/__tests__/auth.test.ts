import { codeSchema, emailSchema } from '../auth';

describe('emailSchema', () => {
  it.each([
    ['upper case', 'Ada@Example.COM'],
    ['surrounding white space', ' ada@example.com\n'],
    ['a space from autocomplete', 'ada @example. com'],
    ['invisible pasted characters', '\u202Aada@example.com\u200B\u00A0'],
    ['full-width characters', 'ａｄａ＠example.com'],
  ])('normalises %s', (_description, input) => {
    expect(emailSchema.parse(input)).toBe('ada@example.com');
  });

  it.each([
    '',
    'ada',
    'ada@example',
    'ada@example.com,eve@example.com',
    'ada@example.com\r\nBcc: eve@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects %j', input => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('codeSchema', () => {
  it.each([' 012345\n', '012 345', '０１２３４５'])('normalises %j', input => {
    expect(codeSchema.parse(input)).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('rejects %j', input => {
    expect(codeSchema.safeParse(input).success).toBe(false);
  });
});
