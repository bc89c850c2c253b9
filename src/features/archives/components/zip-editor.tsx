import { yupResolver } from '@hookform/resolvers/yup';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Banner,
  Column,
  ListGroup,
  ListRow,
  ModalHeader,
  Screen,
  SPACING,
  useDiscardGuard,
} from '../../../ui';
import { useFileOperation } from '../../../ui/files/use-file-operation';
import type { NamedFile } from '../domain/archive-listing';
import { suggestZipName, toZipSettings, zipFormSchema, type ZipForm } from '../domain/zip-form';
import { useArchiveLabels } from '../hooks/use-archive-labels';
import { useArchivesService } from '../hooks/use-archives-service';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import { useSourceSummary } from '../hooks/use-source-summary';
import type { CreatedZip } from '../services/engine/create-zip';
import { NO_PROGRESS, type ArchiveProgress } from '../services/engine/types';
import { ArchiveProgressPanel } from './archive-progress-panel';
import { ZipNameField, ZipPasswordFields, ZipSplitFields } from './zip-form-fields';
import { ZipSourcesRow } from './zip-sources-row';

const DEFAULT_PART_SIZE_TEXT = '25';

interface ZipEditorProps {
  initialSources: NamedFile[];
  /** Null asks for a directory when the ZIP is created. */
  initialDirectory: string | null;
  onCreated: (zip: CreatedZip) => void;
}

export function ZipEditor({ initialSources, initialDirectory, onCreated }: ZipEditorProps) {
  const { t } = useTranslation('archives');
  const archives = useArchivesService();
  const describeError = useDescribeArchiveError();
  const { getDirectoryName } = useArchiveLabels();
  const { progress, runOperation, cancelOperation } = useFileOperation<ArchiveProgress>();
  const [editedSources, setEditedSources] = useState<NamedFile[] | null>(null);
  const [directory, setDirectory] = useState(initialDirectory);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const sources = editedSources ?? initialSources;
  const summary = useSourceSummary(sources);
  const { control, formState, handleSubmit } = useForm<ZipForm>({
    defaultValues: {
      name: suggestZipName(initialSources) ?? t('create.defaultName'),
      isEncrypted: false,
      password: '',
      isSplit: false,
      partSizeText: DEFAULT_PART_SIZE_TEXT,
    },
    resolver: yupResolver(zipFormSchema),
  });
  const { discardDialog } = useDiscardGuard({
    hasChanges: formState.isDirty || editedSources !== null || progress !== null,
  });

  async function chooseDirectory(): Promise<string | null> {
    const pickedDirectory = await archives.pickDirectory().catch((error: unknown) => {
      setFailure({ error });
      return null;
    });
    setDirectory(pickedDirectory ?? directory);
    return pickedDirectory;
  }

  async function createZip(form: ZipForm) {
    Keyboard.dismiss();
    setFailure(null);
    const outputDirectory = sources.length > 0 ? (directory ?? (await chooseDirectory())) : null;
    if (outputDirectory === null) {
      return;
    }
    const outcome = await runOperation(NO_PROGRESS, (context) =>
      archives.createZip({ ...context, ...toZipSettings(form), sources, outputDirectory }),
    );
    if (outcome.status === 'completed') {
      onCreated(outcome.value);
    } else if (outcome.status === 'failed') {
      setFailure(outcome);
    }
  }

  const header = (
    <ModalHeader
      title={t('create.title')}
      saveLabel={t('create.submit')}
      isSaveDisabled={progress !== null}
      onSave={handleSubmit(createZip)}
    />
  );
  const footer = progress ? (
    <ArchiveProgressPanel action="create" progress={progress} onCancel={cancelOperation} />
  ) : (
    failure && (
      <Banner tint="danger" title={t('failed.create')} message={describeError(failure.error)} />
    )
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap={SPACING.md} style={progress !== null && styles.lockedForm}>
        <ZipSourcesRow
          sources={sources}
          summary={summary}
          error={formState.isSubmitted && sources.length === 0 ? t('create.noSources') : null}
          onChange={setEditedSources}
        />
        <ZipNameField control={control} />
        <ZipPasswordFields control={control} />
        <ZipSplitFields control={control} sizeBytes={summary?.sizeBytes ?? 0} />
        <ListGroup>
          <ListRow
            icon={Folder}
            title={t('create.saveTo')}
            value={directory === null ? t('create.chooseDirectory') : getDirectoryName(directory)}
            hasChevron
            onPress={chooseDirectory}
          />
        </ListGroup>
      </Column>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A password typed during the operation would not be the one that the ZIP gets.
  lockedForm: { pointerEvents: 'none' },
});
