import { DEFAULT_WATER_SETTINGS, waterSettingsSchema } from './water';
import { stepGoalText, toWaterForm, toWaterSettings, waterFormSchema } from './water-form';

const FORM = toWaterForm(DEFAULT_WATER_SETTINGS);

describe('water goal', () => {
  it.each([
    ['500', true],
    ['6,000', true],
    ['٢٥٠٠', true],
    ['499', false],
    ['6001', false],
    ['2.5', false],
    ['', false],
  ])('typed as %p is valid: %p', (goalText, isExpected) => {
    expect(waterFormSchema.isValidSync({ ...FORM, goalText })).toBe(isExpected);
  });

  it.each([
    ['2,500', 'up', '2,600'],
    ['2550', 'down', '2,500'],
    ['6,000', 'up', '6,000'],
    ['500', 'down', '500'],
  ] as const)('steps from %s %s to %s', (goalText, direction, expectedText) => {
    expect(stepGoalText(goalText, direction)).toBe(expectedText);
  });

  it('is stored as a number that passes the backup schema', () => {
    const settings = toWaterSettings({ ...FORM, goalText: '3,000' });

    expect(waterSettingsSchema.validateSync(settings, { strict: true }).goalMl).toBe(3000);
  });
});

describe('restored water settings', () => {
  it('are refused without quick-add amounts', () => {
    const settings = { ...DEFAULT_WATER_SETTINGS, quickAddAmountsMl: undefined };

    expect(waterSettingsSchema.isValidSync(settings, { strict: true })).toBe(false);
  });
});
