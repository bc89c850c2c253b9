import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../ui';
import { UNIT_CATEGORIES, type UnitCategory } from '../domain/units';

interface CategoryChipsProps {
  selectedCategory: UnitCategory;
  onSelect: (category: UnitCategory) => void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation('units');
  // The remembered category leads, so that it is on screen. The order then stays fixed.
  const [categories] = useState(() => [...new Set([selectedCategory, ...UNIT_CATEGORIES])]);
  return (
    <ChipGroup label={t('category')} layout="scroll">
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipGroup>
  );
}
