import { useTranslation } from 'react-i18next';

import { Footnote, ListGroup, Section, SelectionRow } from '../../../ui';
import type { WorksheetEditor } from '../hooks/use-worksheet';

const CHOICES = [
  { name: 'included', includesJewellery: true },
  { name: 'exempt', includesJewellery: false },
] as const;

export function JewelleryChoice({ worksheet, updateWorksheet }: WorksheetEditor) {
  const { t } = useTranslation('zakat');
  return (
    <Section title={t('jewellery.title')}>
      <ListGroup>
        {CHOICES.map(({ name, includesJewellery }) => (
          <SelectionRow
            key={name}
            shape="radio"
            title={t(`jewellery.${name}`)}
            subtitle={t(`jewellery.${name}Detail`)}
            isSelected={worksheet.includesJewellery === includesJewellery}
            onPress={() => updateWorksheet((current) => ({ ...current, includesJewellery }))}
          />
        ))}
      </ListGroup>
      <Footnote>{t('jewellery.hint')}</Footnote>
    </Section>
  );
}
