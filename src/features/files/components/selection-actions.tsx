import Copy from 'lucide-react-native/icons/copy';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { FileEntry } from '../../../ports/file-system';
import { ActionBar } from '../../../ui/controls/action-bar';
import { useEntryNavigation } from '../hooks/use-entry-navigation';
import type { useEntryOperations } from '../hooks/use-entry-operations';

interface SelectionActionsProps {
  entries: FileEntry[];
  directoryPath: string;
  operations: ReturnType<typeof useEntryOperations>;
  onEndSelection: () => void;
}

export function SelectionActions({ entries, operations, ...props }: SelectionActionsProps) {
  const { t } = useTranslation(['files', 'common']);
  const { compressEntries, shareEntries } = useEntryNavigation();
  const renameActions = (entries.length === 1 ? entries : []).map((entry) => ({
    icon: Pencil,
    label: t('actions.rename'),
    onPress: () => operations.askForName(entry),
  }));

  function compressSelection() {
    props.onEndSelection();
    compressEntries(entries, props.directoryPath);
  }

  return (
    <ActionBar
      actions={[
        {
          icon: Copy,
          label: t('actions.copy'),
          onPress: () => operations.chooseDestination('copy', entries),
        },
        {
          icon: FolderInput,
          label: t('actions.move'),
          onPress: () => operations.chooseDestination('move', entries),
        },
        ...renameActions,
        { icon: FileArchive, label: t('actions.compress'), onPress: compressSelection },
        { icon: Share2, label: t('common:share'), onPress: () => shareEntries(entries) },
        {
          icon: Trash,
          label: t('common:delete'),
          isDestructive: true,
          onPress: () => operations.confirmDeletion(entries),
        },
      ]}
    />
  );
}
