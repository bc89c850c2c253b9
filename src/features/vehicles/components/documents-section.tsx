import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../../lib/calendar';
import { DatePickerSheet, Row, Section, useFormatter, useUndoableSave } from '../../../ui';
import { DOCUMENT_TYPES, getExpiryField, type DocumentType } from '../domain/vehicle-document';
import type { VehicleStatus } from '../domain/vehicle-status';
import { useVehiclesService } from '../hooks/use-vehicles-service';
import { DocumentTile } from './document-tile';
import { RenewalSheet } from './renewal-sheet';

export function DocumentsSection({ status: { vehicle, documents } }: { status: VehicleStatus }) {
  const { t } = useTranslation('vehicles');
  const formatter = useFormatter();
  const vehicles = useVehiclesService();
  const saveUndoably = useUndoableSave();
  const [openType, setOpenType] = useState<DocumentType | null>(null);
  const findDocument = (type: DocumentType) => documents.find((document) => document.type === type);
  const closeSheet = () => setOpenType(null);

  function saveExpiry(type: DocumentType, expiryDate: LocalDate) {
    const field = getExpiryField(type);
    const date = formatter.formatDate(expiryDate, { hasYear: true });
    closeSheet();
    saveUndoably({
      message: t('documents.updated', { date }),
      writeChanges: () => {
        vehicles.updateVehicle(vehicle.id, { [field]: expiryDate });
        return () => vehicles.updateVehicle(vehicle.id, { [field]: vehicle[field] });
      },
    });
  }

  function renderSheet(type: DocumentType) {
    const document = findDocument(type);
    const selectDate = (date: LocalDate) => saveExpiry(type, date);
    return document ? (
      <RenewalSheet document={document} onRenew={selectDate} onClose={closeSheet} />
    ) : (
      <DatePickerSheet
        title={t(`documents.names.${type}`)}
        selectedDate={null}
        onSelect={selectDate}
        onClose={closeSheet}
      />
    );
  }

  return (
    <Section title={t('documents.title')} detail={t('documents.detail')}>
      <Row align="stretch" style={styles.tiles}>
        {DOCUMENT_TYPES.map((type) => (
          <DocumentTile
            key={type}
            type={type}
            document={findDocument(type)}
            onPress={() => setOpenType(type)}
          />
        ))}
      </Row>
      {openType !== null && renderSheet(openType)}
    </Section>
  );
}

const styles = StyleSheet.create({ tiles: { flexWrap: 'wrap' } });
