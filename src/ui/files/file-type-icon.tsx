import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';

import { getFileType, type FileType } from '../../lib/files';
import type { FileEntry } from '../../ports/file-system';
import { Icon, IconTile, type IconComponent } from '../primitives/icon';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

const ICON_BY_TYPE: Record<FileType | 'directory' | 'link', IconComponent> = {
  app: Package,
  archive: FileArchive,
  audio: Music,
  code: FileBraces,
  directory: Folder,
  document: FileText,
  image: Image,
  link: FileSymlink,
  other: File,
  spreadsheet: FileSpreadsheet,
  text: FileText,
  video: Film,
};

interface FileTypeIconProps {
  name: string;
  kind?: FileEntry['kind'];
  tint?: TintName;
  size?: number;
  /** For a selected row, whose background is that of an accent tile. */
  isHighlighted?: boolean;
}

export function FileTypeIcon({
  name,
  kind = 'file',
  tint,
  size = 40,
  isHighlighted,
}: FileTypeIconProps) {
  const backgroundColor = useTheme().colors.surface;
  const icon = ICON_BY_TYPE[kind === 'file' ? getFileType(name) : kind];
  if (isHighlighted) {
    const tileStyle = { backgroundColor, padding: size * 0.225, borderRadius: size * 0.3 };
    return (
      <View style={tileStyle}>
        <Icon icon={icon} tint="accent" size={size * 0.55} />
      </View>
    );
  }
  const defaultTint = kind === 'directory' ? 'files' : 'neutral';
  return <IconTile icon={icon} tint={tint ?? defaultTint} size={size} />;
}
