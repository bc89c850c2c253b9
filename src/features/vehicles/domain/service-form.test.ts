import { createServiceForm, parseServiceForm, type ServiceForm } from './service-form';

const CONTEXT = { today: '2027-01-10', lastReadingKm: 54_600, savedRecord: null };

function parseNewForm(changes: Partial<ServiceForm>) {
  return parseServiceForm({ ...createServiceForm(CONTEXT), ...changes }, CONTEXT);
}

describe('parseServiceForm', () => {
  it.each([
    ['oil', 59_600, '2027-07-10'],
    ['service', 64_600, '2028-01-10'],
    ['other', null, null],
  ] as const)('suggests the usual interval for %s', (type, nextDueKm, nextDueDate) => {
    expect(parseNewForm({ type }).draft).toMatchObject({ nextDueKm, nextDueDate });
  });

  it('keeps cleared next-due fields empty', () => {
    const { draft } = parseNewForm({ nextDueKmText: ' ', nextDueDate: null });

    expect(draft).toMatchObject({ nextDueKm: null, nextDueDate: null });
  });

  it.each([
    ['', 0],
    ['1,250', 1250],
    ['٣٢٠٫٥', 320.5],
    ['12.349', 12.35],
  ])('reads the cost %p as %p', (costText, expectedCost) => {
    expect(parseNewForm({ costText }).draft.cost).toBe(expectedCost);
  });

  it.each([
    [{ odometerText: '40,000' }, { odometer: 'tooLow' }],
    [{ odometerText: '54600.5' }, { odometer: 'invalid' }],
    [{ odometerText: '' }, { odometer: 'invalid' }],
    [{ costText: '-5' }, { cost: 'invalid' }],
    [{ costText: '320 QAR' }, { cost: 'invalid' }],
    [{ notes: 'a'.repeat(501) }, { notes: 'tooLong' }],
    [{ nextDueKmText: '5000' }, { nextDueKm: 'tooLow' }],
    [{ nextDueKmText: 'soon' }, { nextDueKm: 'invalid' }],
    [{ nextDueDate: '2027-01-10' }, { nextDueDate: 'tooEarly' }],
  ])('names the cause for invalid input %#', (changes, errors) => {
    expect(parseNewForm(changes)).toEqual({ draft: null, errors });
  });

  it('accepts a lower reading for a past service', () => {
    expect(parseNewForm({ date: '2026-01-10', odometerText: '40000' }).errors).toEqual({});
  });

  it('accepts an edit of today’s service after the odometer has risen', () => {
    const context = { ...CONTEXT, lastReadingKm: 54_700, savedRecord: parseNewForm({}).draft };

    const { errors } = parseServiceForm({ ...createServiceForm(context), costText: '99' }, context);

    expect(errors).toEqual({});
  });
});
