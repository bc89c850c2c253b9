import { markRightToLeft } from './direction';

describe('markRightToLeft', () => {
  it.each(['Netflix غدًا', '500 QAR مستحقة'])('marks "%s", whose first letter is Latin', (text) => {
    expect(markRightToLeft(text)).toBe(`\u200F${text}`);
  });

  it.each([
    ['starts in Arabic', 'رمز QR جديد'],
    ['has no Arabic', 'Netflix'],
    ['starts with an isolate', '\u2066a.zip\u2069 محفوظ'],
  ])('returns unchanged a text that %s', (_, text) => {
    expect(markRightToLeft(text)).toBe(text);
  });
});
