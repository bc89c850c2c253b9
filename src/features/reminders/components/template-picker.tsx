import BookUser from 'lucide-react-native/icons/book-user';
import CarFront from 'lucide-react-native/icons/car-front';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../lib/calendar';
import {
  BottomSheet,
  DatePickerSheet,
  IconTile,
  ListGroup,
  ListRow,
  SheetRows,
  useCurrentTime,
} from '../../../ui';
import type { TaskDraft } from '../domain/task';
import { DOCUMENT_IDS, TEMPLATE_IDS, type DocumentId } from '../domain/templates';
import { useTemplateFields } from '../hooks/use-template-fields';
import { TemplateRow } from './template-row';

const DOCUMENT_ICONS = { qatarId: IdCard, passport: BookUser, drivingLicence: CarFront };

export function TemplatePicker({ onApply }: { onApply: (fields: Partial<TaskDraft>) => void }) {
  const { t } = useTranslation('reminders');
  const { today } = useCurrentTime();
  const { getTemplateFields, getExpiryFields } = useTemplateFields();
  const [sheet, setSheet] = useState<'templates' | DocumentId | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Sparkles}
          title={t('editor.useTemplate')}
          hasChevron
          onPress={() => setSheet('templates')}
        />
      </ListGroup>
      {sheet === 'templates' && (
        <BottomSheet title={t('editor.templates')} onClose={closeSheet}>
          <SheetRows>
            {DOCUMENT_IDS.map((documentId) => (
              <ListRow
                key={documentId}
                leading={<IconTile icon={DOCUMENT_ICONS[documentId]} tint="vehicles" />}
                title={t(`expiry.documents.${documentId}`)}
                subtitle={t('expiry.summary')}
                hasChevron
                onPress={() => setSheet(documentId)}
              />
            ))}
            {TEMPLATE_IDS.map((templateId) => (
              <TemplateRow
                key={templateId}
                templateId={templateId}
                onPress={() => {
                  closeSheet();
                  onApply(getTemplateFields(templateId));
                }}
              />
            ))}
          </SheetRows>
        </BottomSheet>
      )}
      {sheet !== null && sheet !== 'templates' && (
        <DatePickerSheet
          title={t('expiry.dateTitle')}
          selectedDate={null}
          minDate={addDays(today, 1)}
          onSelect={(expiryDate) => onApply(getExpiryFields(sheet, expiryDate))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
