import { createTestApp } from '../../../../test/builders/create-test-app';
import { getAssetPrices } from './asset-prices';
import { calculateZakat } from './calculate-zakat';
import { EMPTY_WORKSHEET, putLine, type Worksheet } from './worksheet';

/** `amountTexts` is keyed by line kind, or by karat for gold. */
function buildWorksheet(amountTexts: Record<string, string>, fields: Partial<Worksheet> = {}) {
  let worksheet = { ...EMPTY_WORKSHEET, ...fields };
  for (const [key, amountText] of Object.entries(amountTexts)) {
    const line = worksheet.lines.find(({ kind }) => kind === key) ?? {
      kind: 'gold',
      assetCode: key,
    };
    worksheet = putLine(worksheet, { ...line, amountText });
  }
  return worksheet;
}

function buildManualPrices(gold: string, silver: string) {
  return getAssetPrices({ rates: null, metalPrice: null, manualPriceTexts: { gold, silver } });
}

/** A gold nisab of 20,400 and a silver nisab of 1,785. */
const PRICES = buildManualPrices('240', '3');

describe('calculateZakat', () => {
  it.each([
    ['gold', 23_878.81, 0],
    ['silver', 2095.92, 250],
  ] as const)(
    'applies the %s nisab of %d QAR to 10,000 QAR',
    async (nisabMetal, nisabQar, dueQar) => {
      const { priceCache } = createTestApp().services.metals;
      await priceCache.refresh();
      const prices = getAssetPrices({
        ...EMPTY_WORKSHEET,
        rates: null,
        metalPrice: priceCache.getValue(),
      });

      const result = calculateZakat(buildWorksheet({ cash: '10000' }, { nisabMetal }), prices);

      expect(result).toMatchObject({ nisabQar: expect.closeTo(nisabQar), dueQar });
    },
  );

  it('adds every kind of asset, values gold by karat, and subtracts debts', () => {
    const amountTexts = {
      cash: '20000',
      k24: '10',
      k18: '100',
      silver: '200',
      tradeGoods: '4000',
      receivables: '500',
      debts: '5500',
    };

    const result = calculateZakat(buildWorksheet(amountTexts), PRICES);

    expect(result).toMatchObject({ assetsQar: 45_500, netQar: 40_000, dueQar: 1000 });
  });

  it.each([
    ['20400', 510],
    ['20399.996', 0],
  ])('compares %s with the nisab before rounding', (cash, dueQar) => {
    expect(calculateZakat(buildWorksheet({ cash }), PRICES)).toMatchObject({ dueQar });
  });

  it('meets the nisab with exactly 85 g of pure gold spread over two karats', () => {
    const worksheet = buildWorksheet({ k24: '1', k21: '96' });
    const pricesPerGram = Array.from({ length: 100 }, (_, index) => `280.${index}`);

    const results = pricesPerGram.map((gold) =>
      calculateZakat(worksheet, buildManualPrices(gold, '')),
    );

    expect(results.filter(({ meetsNisab }) => !meetsNisab)).toEqual([]);
  });

  it('owes nothing when debts exceed assets', () => {
    const result = calculateZakat(buildWorksheet({ cash: '100', debts: '90000' }), PRICES);

    expect(result).toMatchObject({ netQar: -89_900, dueQar: 0 });
  });

  it('reads Arabic digits and separators', () => {
    const result = calculateZakat(buildWorksheet({ cash: '٤٠٬٠٠٠٫٥' }), PRICES);

    expect(result).toMatchObject({ assetsQar: 40_000.5 });
  });

  it.each(['.', '1.2.3', '50k', '-5', '1000000000000'])(
    'has no result while a debt is “%s”',
    (debts) => {
      const result = calculateZakat(buildWorksheet({ cash: '50000', debts }), PRICES);

      expect(result).toEqual({ status: 'invalidAmount' });
    },
  );

  it.each(['', '0', '-240'])('asks for the gold price when it is “%s”', (goldPrice) => {
    const result = calculateZakat(
      buildWorksheet({ cash: '50000' }),
      buildManualPrices(goldPrice, '3'),
    );

    expect(result).toEqual({ status: 'missingPrice', assetCode: 'k24' });
  });

  it('asks for the silver price when silver is owned, rather than valuing it at 0', () => {
    const result = calculateZakat(buildWorksheet({ silver: '10' }), buildManualPrices('240', ''));

    expect(result).toEqual({ status: 'missingPrice', assetCode: 'silver' });
  });
});

describe('cash in other currencies', () => {
  const worksheet = putLine(buildWorksheet({ cash: '10000' }), {
    kind: 'cash',
    assetCode: 'EUR',
    amountText: '5000',
  });

  function buildPrices(rates: Record<string, number>) {
    return getAssetPrices({
      rates,
      metalPrice: null,
      manualPriceTexts: { gold: '240', silver: '' },
    });
  }

  it('counts at its rate in riyals, together with the other cash', () => {
    const result = calculateZakat(worksheet, buildPrices({ USD: 1, QAR: 3.64, EUR: 0.91 }));

    expect(result).toMatchObject({
      assetsQar: expect.closeTo(30_000),
      dueQar: expect.closeTo(750),
    });
  });

  it('names a currency without a rate, rather than valuing it at 0', () => {
    const result = calculateZakat(worksheet, buildPrices({ USD: 1, QAR: 3.64 }));

    expect(result).toEqual({ status: 'missingPrice', assetCode: 'EUR' });
  });
});

describe('worn jewellery', () => {
  /** 10,000 QAR of cash, and jewellery worth 18,000 QAR by default. */
  function buildJewelleryWorksheet(includesJewellery: boolean | null, amountText = '100') {
    const worksheet = buildWorksheet({ cash: '10000' }, { includesJewellery });
    return putLine(worksheet, { kind: 'jewellery', assetCode: 'k18', amountText });
  }

  it('has no result until the user chooses whether it counts', () => {
    expect(calculateZakat(buildJewelleryWorksheet(null), PRICES)).toEqual({
      status: 'jewelleryUndecided',
    });
  });

  it('needs no choice while its weight is empty', () => {
    expect(calculateZakat(buildJewelleryWorksheet(null, ''), PRICES).status).toBe('complete');
  });

  it('counts towards both the nisab and the amount due when included', () => {
    expect(calculateZakat(buildJewelleryWorksheet(true), PRICES)).toMatchObject({
      assetsQar: 28_000,
      dueQar: 700,
    });
  });

  it('counts towards neither when left out', () => {
    expect(calculateZakat(buildJewelleryWorksheet(false), PRICES)).toMatchObject({
      assetsQar: 10_000,
      dueQar: 0,
    });
  });

  it('leaves gold of the same karat that is not worn counted', () => {
    const worksheet = putLine(buildJewelleryWorksheet(false), {
      kind: 'gold',
      assetCode: 'k18',
      amountText: '200',
    });

    expect(calculateZakat(worksheet, PRICES)).toMatchObject({ assetsQar: 46_000 });
  });
});
