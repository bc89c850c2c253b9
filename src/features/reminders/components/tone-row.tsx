import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '../../../ui';

export function ToneRow({ tone, onChange }: { tone: string; onChange: (tone: string) => void }) {
  const { t } = useTranslation(['reminders', 'tones']);
  return (
    <OptionRow
      icon={Music}
      title={t('editor.tone')}
      options={[
        { value: 'default', label: t('tones:names.default') },
        { value: 'silent', label: t('tones:names.silent') },
      ]}
      value={tone}
      onSelect={onChange}
    />
  );
}
