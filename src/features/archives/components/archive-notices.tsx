import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { Column, ListGroup, OptionRow, SPACING } from '../../../ui';
import { NAME_ENCODINGS, type NameEncoding } from '../domain/archive-listing';
import type { OpenedArchive } from '../services/engine/types';
import { ProblemsBanner } from './outcome-banner';

export interface ArchiveNoticesProps {
  archive: OpenedArchive;
  nameEncoding: NameEncoding;
  onChangeEncoding: (nameEncoding: NameEncoding) => unknown;
}

/** What the user should know above the entries: rejected ones, and names of unknown encoding. */
export function ArchiveNotices({ archive, nameEncoding, onChangeEncoding }: ArchiveNoticesProps) {
  const { t } = useTranslation('archives');
  const { rejectedEntries, hasLegacyNames } = archive;
  if (rejectedEntries.length === 0 && !hasLegacyNames) {
    return null;
  }
  return (
    <Column gap={SPACING.md} style={{ paddingBottom: SPACING.md }}>
      {rejectedEntries.length > 0 && (
        <ProblemsBanner
          title={t('problems.rejected', { count: rejectedEntries.length })}
          message={t('problems.rejectedHint')}
          problems={rejectedEntries}
        />
      )}
      {hasLegacyNames && (
        <ListGroup>
          <OptionRow
            icon={Languages}
            title={t('encoding.title')}
            options={NAME_ENCODINGS.map((value) => ({ value, label: t(`encoding.${value}`) }))}
            value={nameEncoding}
            onSelect={onChangeEncoding}
          />
        </ListGroup>
      )}
    </Column>
  );
}
