import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl } from '../../../ui';

interface ImportanceFieldProps {
  isImportant: boolean;
  onChange: (isImportant: boolean) => void;
}

export function ImportanceField({ isImportant, onChange }: ImportanceFieldProps) {
  const { t } = useTranslation('reminders');
  return (
    <Section title={t('editor.importance')}>
      <SegmentedControl
        label={t('editor.importance')}
        options={[
          { value: false, label: t('editor.normal'), icon: Bell },
          { value: true, label: t('editor.fullScreen'), icon: BellRing },
        ]}
        value={isImportant}
        onChange={onChange}
      />
    </Section>
  );
}
