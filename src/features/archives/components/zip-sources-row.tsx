import FileArchive from 'lucide-react-native/icons/file-archive';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../lib/text';
import {
  Column,
  FieldError,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  SPACING,
  Text,
} from '../../../ui';
import type { NamedFile } from '../domain/archive-listing';
import { useArchiveLabels } from '../hooks/use-archive-labels';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import { usePickFiles } from '../hooks/use-pick-files';
import type { SourceSummary } from '../hooks/use-source-summary';
import { ListSheet } from './list-sheet';

function SourceRow({ source, onRemove }: { source: NamedFile; onRemove: () => void }) {
  const { t } = useTranslation('archives');
  return (
    <Row style={{ paddingVertical: SPACING.xs }}>
      <Column isFlexible>
        <Text weight="500" numberOfLines={2}>
          {isolateLeftToRight(source.name)}
        </Text>
      </Column>
      <IconButton
        icon={X}
        variant="plain"
        label={t('create.remove', { name: source.name })}
        onPress={onRemove}
      />
    </Row>
  );
}

interface ZipSourcesRowProps {
  sources: NamedFile[];
  summary: SourceSummary | null;
  error: string | null;
  onChange: (sources: NamedFile[]) => void;
}

export function ZipSourcesRow({ sources, summary, error, onChange }: ZipSourcesRowProps) {
  const { t } = useTranslation(['archives', 'common']);
  const { describeFiles } = useArchiveLabels();
  const describeError = useDescribeArchiveError();
  const { pickFiles, isPicking, failure } = usePickFiles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const errorMessage = failure ? describeError(failure.error) : error;
  const firstName = isolateLeftToRight(sources[0]?.name ?? '');

  async function addFiles() {
    const newFiles = (await pickFiles()).filter(
      (file) => !sources.some(({ path }) => path === file.path),
    );
    if (newFiles.length > 0) {
      onChange([...sources, ...newFiles]);
    }
  }

  function removeSource(source: NamedFile) {
    setIsSheetOpen(sources.length > 1);
    onChange(sources.filter((other) => other !== source));
  }

  return (
    <Column gap={SPACING.sm}>
      <ListGroup>
        {sources.length > 0 && (
          <ListRow
            leading={<IconTile icon={FileArchive} tint="archives" size={44} />}
            title={summary ? describeFiles(summary) : t('create.sources')}
            subtitle={
              sources.length === 1
                ? firstName
                : t('create.moreSources', { name: firstName, count: sources.length - 1 })
            }
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ListRow
          tint="accent"
          icon={Plus}
          title={isPicking ? t('progress.preparing') : t('create.addFiles')}
          onPress={addFiles}
        />
      </ListGroup>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      {isSheetOpen && (
        <ListSheet
          title={t('create.sources')}
          items={sources}
          renderItem={(source) => (
            <SourceRow source={source} onRemove={() => removeSource(source)} />
          )}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
