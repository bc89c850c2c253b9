import * as fc from 'fast-check';

import { createSearchIndex, createSearchMatcher, normalizeSearchText } from './index';

const findTexts = (texts, query) => createSearchIndex(texts, normalizeSearchText).findItems(query);

describe('createSearchIndex', () => {
  it('returns the items that contain every word, in their order', () => {
    const texts = ['إجازة الصيف', 'إجازة العيد', '', 'العيد: إجازة'];

    expect(findTexts(texts, 'العيد اجازه')).toEqual(['إجازة العيد', 'العيد: إجازة']);
  });

  it('returns an item once when it repeats the word', () => {
    expect(findTexts(['pay pay'], 'pay')).toEqual(['pay pay']);
  });

  it.each(['ab', 'a b'])('does not match "%s" across two items', (query) => {
    expect(findTexts(['a', 'b'], query)).toEqual([]);
  });

  it('agrees with createSearchMatcher', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aAbم \n'), maxLength: 5 });
    const property = fc.property(fc.array(text), text, (texts, query) => {
      const isMatch = createSearchMatcher(query);

      expect(findTexts(texts, query)).toEqual(
        texts.filter((item) => isMatch(normalizeSearchText(item))),
      );
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
