import { isolateArabic, isolateArabicSentence, markRightToLeft } from './direction';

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

describe('isolateArabic', () => {
  it('isolates a value that has an Arabic letter', () => {
    expect(isolateArabic('تقرير 2')).toBe('\u2068تقرير 2\u2069');
  });

  it.each(['Report 2', '\u2066تقرير.zip\u2069'])('returns "%s" unchanged', (value) => {
    expect(isolateArabic(value)).toBe(value);
  });
});

describe('isolateArabicSentence', () => {
  it('isolates an Arabic sentence that has a Latin word', () => {
    expect(isolateArabicSentence('تجديد Netflix غدًا')).toBe('\u2068تجديد Netflix غدًا\u2069');
  });

  it.each([
    ['starts in Latin', 'Call أحمد'],
    ['has no Latin', 'تجديد الإقامة'],
    ['starts with an isolated Arabic name', '\u2068تقرير\u2069 is ready'],
  ])('returns unchanged a text that %s', (_, text) => {
    expect(isolateArabicSentence(text)).toBe(text);
  });
});
