import { names, symbols } from './unit-names-en';

export const en = {
  title: 'Unit converter',
  category: 'What to convert',
  otherUnits: 'Also equals',
  belowAbsoluteZero: 'That’s colder than absolute zero',
  categories: {
    length: 'Length',
    area: 'Area',
    volume: 'Volume',
    weight: 'Weight',
    temperature: 'Temperature',
    speed: 'Speed',
    time: 'Time',
    data: 'Data',
    energy: 'Energy',
    pressure: 'Pressure',
    fuelEconomy: 'Fuel economy',
    angle: 'Angle',
    power: 'Power',
  },
  tile: {
    label: 'Units',
    pair: '{{from}} to {{to}}',
    lastUsed: 'Last used',
    unusedValue: 'Convert',
    unusedDetail: 'Length, weight, more',
  },
  names,
  symbols,
} as const;
