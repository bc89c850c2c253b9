import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findNameProblem, joinPath } from '../../../lib/files';
import { removeDirectionMarks } from '../../../lib/text';
import { FileSystemError, type FileEntry } from '../../../ports/file-system';
import { BottomSheet, Button, TextField } from '../../../ui';
import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';
import { useFilesService } from '../hooks/use-files-service';

interface NameSheetProps {
  /** The entry to rename, or null to create a directory in `directoryPath`. */
  entry: FileEntry | null;
  directoryPath: string;
  onSaved: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ entry, directoryPath, onSaved, onClose }: NameSheetProps) {
  const { t } = useTranslation('files');
  const files = useFilesService();
  const describeError = useDescribeFileError();
  const [text, setText] = useState(entry?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveName() {
    const name = removeDirectionMarks(text).trim();
    const problem = findNameProblem(name);
    if (problem !== null) {
      return setErrorMessage(t(`name.problem.${problem}`));
    }
    setIsSaving(true);
    try {
      await (entry
        ? files.renameEntry(entry, name)
        : files.createDirectory(joinPath(directoryPath, name)));
      onClose();
      onSaved(name);
    } catch (error) {
      const isTaken = error instanceof FileSystemError && error.code === 'alreadyExists';
      setErrorMessage(describeError(error, isTaken ? name : (entry?.name ?? name)));
      setIsSaving(false);
    }
  }

  return (
    <BottomSheet title={t(entry ? 'name.renameTitle' : 'newDirectory')} onClose={onClose}>
      <TextField
        label={t('name.label')}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(null);
        }}
        onSubmitEditing={isSaving ? undefined : saveName}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        error={errorMessage}
      />
      <Button
        label={t(entry ? 'name.save' : 'name.create')}
        isDisabled={isSaving}
        onPress={saveName}
      />
    </BottomSheet>
  );
}
