import { EMPTY_WORKSHEET, putLine, removeLine } from '../../src/features/zakat/domain/worksheet';
import { MS_PER_DAY, addDays, getLocalDate } from '../../src/lib/calendar';
import type { SampleContext } from './sample-context';

const HIJRI_YEAR_DAYS = 354;
const DAYS_UNTIL_HAWL = 29;

function loadSampleZakat({ ports: { clock }, services: { zakat }, size }: SampleContext): void {
  const filledLines = [
    { kind: 'cash', assetCode: 'QAR', amountText: '62,000' },
    { kind: 'gold', assetCode: 'k21', amountText: '120' },
    { kind: 'receivables', assetCode: 'QAR', amountText: '5,000' },
    { kind: 'debts', assetCode: 'QAR', amountText: '12,000' },
  ] as const;
  const worksheet = filledLines.reduce(putLine, EMPTY_WORKSHEET);
  zakat.worksheet.setValue(removeLine(worksheet, { kind: 'gold', assetCode: 'k24' }));
  zakat.setHawl(addDays(getLocalDate(clock.getNowMs(), clock.getTimeZone()), DAYS_UNTIL_HAWL));

  for (let yearCount = 1; yearCount <= (size === 'large' ? 30 : 3); yearCount += 1) {
    const ageDays = yearCount * HIJRI_YEAR_DAYS - DAYS_UNTIL_HAWL;
    const isBelowNisab = yearCount % 3 === 0;
    const assetsQar = isBelowNisab ? 21_400 : 90_730 - yearCount * 1850;
    const debtsQar = 8000;
    zakat.entries.putRecord({
      id: `sample-zakat-${yearCount}`,
      date: new Date(clock.getNowMs() - ageDays * MS_PER_DAY).toISOString(),
      assetsQar,
      debtsQar,
      nisabQar: 21_250,
      dueQar: isBelowNisab ? 0 : (assetsQar - debtsQar) / 40,
    });
  }
}

export async function loadSampleMoney(context: SampleContext): Promise<void> {
  const { metals, units } = context.services;
  units.selectCategory('area');
  await metals.priceCache.refresh();
  loadSampleZakat(context);
}
