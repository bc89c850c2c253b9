import { Image } from 'react-native';

import { getFileType } from '../../lib/files';
import type { FileEntry } from '../../ports/file-system';
import { useAsyncValue } from '../hooks/use-async-value';
import type { TintName } from '../theme/tints';
import { FileTypeIcon } from './file-type-icon';

const THUMBNAIL_STYLE = { width: 40, height: 40, borderRadius: 12 };

interface FileThumbnailProps {
  entry: FileEntry;
  tint?: TintName;
  isHighlighted?: boolean;
  getThumbnailUri: (path: string) => Promise<string | null>;
}

/** The picture of an image or video, and the icon of its type until then or otherwise. */
export function FileThumbnail({ entry, getThumbnailUri, ...iconProps }: FileThumbnailProps) {
  const { name, kind, path, modifiedAtMs } = entry;
  const isMedia = kind === 'file' && ['image', 'video'].includes(getFileType(name));
  const uri = useAsyncValue(getThumbnailUri, isMedia ? path : null, modifiedAtMs);
  return uri ? (
    <Image aria-hidden alt="" source={{ uri }} style={THUMBNAIL_STYLE} />
  ) : (
    <FileTypeIcon name={name} kind={kind} {...iconProps} />
  );
}
