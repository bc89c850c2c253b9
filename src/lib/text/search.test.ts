import { createSearchMatcher, normalizeSearchText } from './index';

const matches = (query, text) => createSearchMatcher(query)(normalizeSearchText(text));

describe('createSearchMatcher', () => {
  it.each([
    ['اجازه', 'إجازة'],
    ['كتاب', 'كِتاب'],
    ['كتاب', 'كتـــاب'],
    ['مستشفي', 'مستشفى'],
    ['امال', 'آمال'],
    ['\u06a9و\u06ccت', 'الكويت'],
    ['الرحمن', 'ٱلرَّحۡمَٰنِ'],
    ['wifi', 'Wi\u200cFi'],
    ['MALAGA', 'Málaga'],
    ['bill pay', 'Pay the bill'],
    ['2027', 'عام ٢٠٢٧'],
  ])('matches "%s" in "%s"', (query, text) => {
    expect(matches(query, text)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matches('pay rent', 'Pay the bill')).toBe(false);
  });
});
