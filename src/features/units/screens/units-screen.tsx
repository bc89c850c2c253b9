import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatResult } from '../../../lib/numbers/format-result';
import {
  Banner,
  ListGroup,
  NavigationHeader,
  OptionSheet,
  Screen,
  Section,
  Text,
  useObservableValue,
  useTrySave,
} from '../../../ui';
import {
  ConversionPanel,
  NO_RESULT_TEXT,
  NumericKeypad,
  useKeypadEntry,
} from '../../../ui/conversion';
import { ValueRow } from '../../../ui/lists/value-row';
import { CategoryChips } from '../components/category-chips';
import { convertUnit, isBelowAbsoluteZero } from '../domain/convert-unit';
import { getUnitPair } from '../domain/unit-selection';
import { listUnitIds, type UnitCategory, type UnitId } from '../domain/units';
import { useUnitsService } from '../hooks/use-units-service';

export function UnitsScreen() {
  const { t } = useTranslation(['units', 'common']);
  const units = useUnitsService();
  const trySave = useTrySave();
  const { category, fromUnitId, toUnitId } = getUnitPair(useObservableValue(units.selection));
  const { entry, amount, pressKey, resetEntry } = useKeypadEntry();
  const [pickerSide, setPickerSide] = useState<'from' | 'to' | null>(null);
  const unitIds = listUnitIds(category);
  const otherUnitIds = unitIds.filter((unitId) => unitId !== fromUnitId && unitId !== toUnitId);

  function formatConversion(unitId: UnitId): string | null {
    const result = amount === null ? null : convertUnit(amount, fromUnitId, unitId);
    return result === null ? null : formatResult(result);
  }

  function selectCategory(newCategory: UnitCategory): void {
    if (newCategory !== category) {
      resetEntry();
    }
    trySave(() => units.selectCategory(newCategory));
  }

  const selectUnit = (side: 'from' | 'to', unitId: UnitId) =>
    trySave(() => units.selectUnit(side, unitId));
  /** A short Arabic name, such as ميل, is its own symbol. */
  function getDistinctSymbol(unitId: UnitId): string | undefined {
    const symbol = t(`symbols.${unitId}`);
    return symbol === t(`names.${unitId}`) ? undefined : symbol;
  }

  const describeChoice = (side: 'from' | 'to', unitId: UnitId) => ({
    title: t(`names.${unitId}`),
    detail: getDistinctSymbol(unitId),
    onPress: () => setPickerSide(side),
  });

  return (
    <Screen
      header={<NavigationHeader title={t('title')} />}
      footer={<NumericKeypad onPressKey={pressKey} hasSignKey={category === 'temperature'} />}
    >
      <CategoryChips selectedCategory={category} onSelect={selectCategory} />
      <ConversionPanel
        tint="units"
        from={describeChoice('from', fromUnitId)}
        to={describeChoice('to', toUnitId)}
        entry={entry}
        resultText={formatConversion(toUnitId)}
        onSwap={() => selectUnit('from', toUnitId)}
      />
      {amount !== null && isBelowAbsoluteZero(amount, fromUnitId) && (
        <Banner title={t('belowAbsoluteZero')} />
      )}
      <Section title={t('otherUnits')}>
        <ListGroup>
          {otherUnitIds.map((unitId) => (
            <ValueRow
              key={unitId}
              title={t(`names.${unitId}`)}
              amountText={formatConversion(unitId) ?? NO_RESULT_TEXT}
              onPress={() => selectUnit('to', unitId)}
            />
          ))}
        </ListGroup>
      </Section>
      {pickerSide !== null && (
        <OptionSheet
          title={t(`common:conversion.${pickerSide}`)}
          options={unitIds.map((unitId) => ({
            value: unitId,
            label: t(`names.${unitId}`),
            trailing: <Text color="textSecondary">{getDistinctSymbol(unitId)}</Text>,
          }))}
          value={pickerSide === 'from' ? fromUnitId : toUnitId}
          onSelect={(unitId) => selectUnit(pickerSide, unitId)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </Screen>
  );
}
