import { createTestApp } from '../../../../test/builders/create-test-app';
import { createServices } from '../../../bootstrap/create-services';
import { getUnitPair, unitSelectionSchema } from '../domain/unit-selection';

describe('units service', () => {
  it('remembers the last category and units after a restart', () => {
    const { ports, services } = createTestApp();
    services.units.selectCategory('weight');
    services.units.selectUnit('to', 'tola');

    const selection = createServices(ports).units.selection.getValue();

    expect(getUnitPair(selection)).toEqual({
      category: 'weight',
      fromUnitId: 'kilogram',
      toUnitId: 'tola',
    });
  });

  it('remembers the units of each category', () => {
    const { units } = createTestApp().services;
    units.selectUnit('from', 'mile');
    units.selectCategory('area');

    units.selectCategory('length');

    expect(getUnitPair(units.selection.getValue()).fromUnitId).toBe('mile');
  });

  it('swaps the sides when one is set to the other’s unit', () => {
    const { units } = createTestApp().services;

    units.selectUnit('to', 'meter');

    expect(getUnitPair(units.selection.getValue())).toMatchObject({
      fromUnitId: 'foot',
      toUnitId: 'meter',
    });
  });

  it.each([
    ['foot', true],
    ['gram', false],
  ])('accepts %s in a restored length pair: %s', (toUnitId, expected) => {
    const selection = { recentPairs: [{ category: 'length', fromUnitId: 'meter', toUnitId }] };

    expect(unitSelectionSchema.isValidSync(selection, { strict: true })).toBe(expected);
  });
});
