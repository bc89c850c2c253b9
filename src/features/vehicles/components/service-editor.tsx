import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ModalHeader,
  Screen,
  useCurrentTime,
  useDiscardGuard,
  useTrySave,
  useUndoableSave,
} from '../../../ui';
import { DeleteGroup } from '../../../ui/lists/delete-group';
import { needsJumpConfirmation } from '../domain/odometer';
import { createServiceForm, parseServiceForm, type ServiceForm } from '../domain/service-form';
import type { ServiceDraft, ServiceRecord } from '../domain/service-record';
import type { Vehicle } from '../domain/vehicle';
import { useReportInvalidForm } from '../hooks/use-report-invalid-form';
import { useVehiclesService } from '../hooks/use-vehicles-service';
import { OdometerJumpDialog } from './odometer-jump-dialog';
import { NextDueFields, ServiceDetailFields } from './service-fields';

interface ServiceEditorProps {
  vehicle: Vehicle;
  /** Null for a new record. */
  savedRecord: ServiceRecord | null;
}

export function ServiceEditor({ vehicle, savedRecord }: ServiceEditorProps) {
  const { t } = useTranslation('vehicles');
  const vehicles = useVehiclesService();
  const trySave = useTrySave();
  const saveUndoably = useUndoableSave();
  const reportInvalidForm = useReportInvalidForm();
  const recordId = savedRecord?.id ?? null;
  const [lastReadingKm] = useState(() => vehicles.getOdometerWithout(vehicle, recordId));
  const context = { today: useCurrentTime().today, lastReadingKm, savedRecord };
  const [form, setForm] = useState(() => createServiceForm(context));
  const [hasChanges, setHasChanges] = useState(false);
  const [step, setStep] = useState<'editing' | 'submitted' | 'confirmingJump'>('editing');
  const guard = useDiscardGuard({ hasChanges });
  const { draft, errors } = parseServiceForm(form, context);

  function changeForm(changes: Partial<ServiceForm>) {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
    setHasChanges(true);
  }

  function saveRecord(validDraft: ServiceDraft) {
    setStep('submitted');
    const writeRecord = () => vehicles.saveServiceRecord(vehicle.id, recordId, validDraft);
    if (!guard.isClosing && trySave(writeRecord)) {
      guard.closeScreen();
    }
  }

  function submitForm() {
    if (draft === null) {
      setStep('submitted');
      reportInvalidForm();
    } else if (needsJumpConfirmation(vehicle, draft.odometerKm)) {
      setStep('confirmingJump');
    } else {
      saveRecord(draft);
    }
  }

  function deleteRecord(record: ServiceRecord) {
    const writeChanges = () => vehicles.deleteServiceRecord(record);
    if (saveUndoably({ icon: Trash, message: t('service.deleted'), writeChanges })) {
      guard.closeScreen();
    }
  }

  const fieldProps = { form, errors: step === 'editing' ? {} : errors, onChange: changeForm };
  const title = savedRecord === null ? t('addService') : t('service.editTitle');
  return (
    <Screen header={<ModalHeader title={title} onSave={submitForm} />}>
      <ServiceDetailFields {...fieldProps} context={context} />
      <NextDueFields {...fieldProps} />
      {savedRecord && (
        <DeleteGroup label={t('service.delete')} onPress={() => deleteRecord(savedRecord)} />
      )}
      {step === 'confirmingJump' && draft !== null && (
        <OdometerJumpDialog
          lastReadingKm={vehicle.odometerKm}
          newReadingKm={draft.odometerKm}
          onConfirm={() => saveRecord(draft)}
          onCancel={() => setStep('submitted')}
        />
      )}
      {guard.discardDialog}
    </Screen>
  );
}
