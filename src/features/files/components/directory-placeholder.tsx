import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, SkeletonRows } from '../../../ui';
import type { LoadState } from '../hooks/use-refreshed-value';
import { DirectoryError } from './directory-error';

interface DirectoryPlaceholderProps {
  state: LoadState<{ entries: unknown[] }>;
  query: string;
  isSearching: boolean;
  onRetry: () => void;
  onCreateDirectory: () => void;
  onShowHiddenEntries: () => void;
}

/** What a directory shows while it has no rows. */
export function DirectoryPlaceholder({ state, query, ...props }: DirectoryPlaceholderProps) {
  const { t } = useTranslation(['files', 'common']);
  if (state.status === 'failed') {
    return <DirectoryError error={state.error} onRetry={props.onRetry} />;
  }
  if (state.status === 'loading' || props.isSearching) {
    return <SkeletonRows rowCount={6} />;
  }
  if (query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        tint="files"
        title={t('common:noSearchResults', { query })}
        message={t('search.noResults')}
      />
    );
  }
  if (state.value.entries.length > 0) {
    return (
      <EmptyState
        icon={EyeOff}
        tint="files"
        title={t('empty.hiddenTitle')}
        message={t('empty.hiddenMessage')}
        action={{ label: t('sort.showHidden'), onPress: props.onShowHiddenEntries }}
      />
    );
  }
  return (
    <EmptyState
      icon={FolderOpen}
      tint="files"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: props.onCreateDirectory }}
    />
  );
}
