import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperationReport } from '../../../lib/files';
import { EmptyState, NavigationHeader, Screen } from '../../../ui';
import { AllFilesGate } from '../../../ui/files/all-files-gate';
import { useFilesService } from '../../files';
import { ResultStep } from '../components/result-step';
import { ReviewStep } from '../components/review-step';
import { ScanNotes } from '../components/scan-notes';
import { ScanStep } from '../components/scan-step';
import { CATEGORIES, listCategoryFiles, type ScanResult } from '../domain/scan-result';
import { useStorageScan } from '../hooks/use-storage-scan';

type Step =
  | { name: 'scan' }
  | { name: 'review'; result: ScanResult }
  | { name: 'result'; report: OperationReport };

function CleanerSteps() {
  const { t } = useTranslation('cleaner');
  const [step, setStep] = useState<Step>({ name: 'scan' });
  const scan = useStorageScan((result) => setStep({ name: 'review', result }));

  function restartScan() {
    setStep({ name: 'scan' });
    return scan.startScan();
  }

  if (step.name === 'scan') {
    return <ScanStep scan={scan} />;
  }
  if (step.name === 'result') {
    return <ResultStep report={step.report} onScan={restartScan} />;
  }
  if (CATEGORIES.some((category) => listCategoryFiles(step.result, category).length > 0)) {
    return (
      <ReviewStep
        result={step.result}
        onDeleted={(report) => setStep({ name: 'result', report })}
      />
    );
  }
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <EmptyState
        icon={Sparkles}
        tint="cleaner"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('scanAgain'), onPress: restartScan }}
      />
      <ScanNotes unreadableDirectoryCount={step.result.unreadableDirectoryCount} />
    </Screen>
  );
}

export function CleanerScreen() {
  const { t } = useTranslation('cleaner');
  return (
    <AllFilesGate title={t('title')} tool="cleaner" permission={useFilesService().permission}>
      <CleanerSteps />
    </AllFilesGate>
  );
}
