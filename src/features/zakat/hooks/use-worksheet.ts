import { useObservableValue, useTrySave } from '../../../ui';
import type { Worksheet } from '../domain/worksheet';
import { useZakatService } from './use-zakat-service';

export interface WorksheetEditor {
  worksheet: Worksheet;
  updateWorksheet(getUpdated: (current: Worksheet) => Worksheet): void;
}

/** Every edit is saved at once, so leaving the screen loses nothing. */
export function useWorksheet(): WorksheetEditor {
  const { worksheet } = useZakatService();
  const trySave = useTrySave();
  return {
    worksheet: useObservableValue(worksheet),
    updateWorksheet(getUpdated) {
      trySave(() => worksheet.setValue(getUpdated(worksheet.getValue())));
    },
  };
}
