import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Icon, ListRow, SelectionRow, SheetRows } from '../../../ui';
import { useObservableValue } from '../../../ui/hooks';
import { TONE_IDS, resolveToneId, useTonesService } from '../../tones';

interface ToneRowProps {
  tone: string;
  onChange: (tone: string) => void;
}

/** Selecting a tone plays it and leaves the sheet open, so that tones can be compared. */
function ToneSheet({ tone, onChange, onClose }: ToneRowProps & { onClose: () => void }) {
  const { t } = useTranslation(['tones', 'reminders', 'common']);
  const tones = useTonesService();
  const preview = useObservableValue(tones.preview);
  useEffect(() => tones.stopPreview, [tones]);

  return (
    <BottomSheet title={t('reminders:editor.tone')} onClose={onClose}>
      <SheetRows>
        {TONE_IDS.map((toneId) => {
          const status = preview?.toneId === toneId ? preview.status : null;
          return (
            <SelectionRow
              key={toneId}
              shape="radio"
              title={t(`names.${toneId}`)}
              subtitle={status === 'failed' ? t('previewFailed') : t(`descriptions.${toneId}`)}
              subtitleTint={status === 'failed' ? 'danger' : undefined}
              trailing={status === 'playing' && <Icon icon={Volume2} tint="accent" />}
              isSelected={toneId === tone}
              onPress={() => {
                onChange(toneId);
                void tones.previewTone(toneId);
              }}
            />
          );
        })}
      </SheetRows>
      <Button label={t('common:done')} onPress={onClose} />
    </BottomSheet>
  );
}

export function ToneRow({ tone, onChange }: ToneRowProps) {
  const { t } = useTranslation(['reminders', 'tones']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const toneId = resolveToneId(tone);
  return (
    <>
      <ListRow
        icon={Music}
        title={t('editor.tone')}
        value={t(`tones:names.${toneId}`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ToneSheet tone={toneId} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
