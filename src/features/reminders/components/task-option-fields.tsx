import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Music from 'lucide-react-native/icons/music';
import Tag from 'lucide-react-native/icons/tag';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColorDot, ListGroup, OptionRow, Section, SegmentedControl, SwitchRow } from '../../../ui';
import type { TaskDraft } from '../domain/task';
import { useCategories } from '../hooks/use-categories';

export function TaskOptionFields({ control }: { control: Control<TaskDraft> }) {
  const { t } = useTranslation('reminders');
  const categories = useCategories();
  const important = useController({ control, name: 'important' }).field;
  const categoryId = useController({ control, name: 'categoryId' }).field;
  const tone = useController({ control, name: 'tone' }).field;
  const vibrate = useController({ control, name: 'vibrate' }).field;
  const category = categories.find(({ id }) => id === categoryId.value);

  return (
    <>
      <Section title={t('editor.importance')}>
        <SegmentedControl
          label={t('editor.importance')}
          options={[
            { value: false, label: t('editor.normal'), icon: Bell },
            { value: true, label: t('editor.fullScreen'), icon: BellRing },
          ]}
          value={important.value}
          onChange={important.onChange}
        />
      </Section>
      <ListGroup>
        <OptionRow
          icon={Tag}
          title={t('editor.category')}
          trailing={category && <ColorDot tint={category.color} />}
          options={categories.map(({ id, name, color }) => ({
            value: id,
            label: name,
            trailing: <ColorDot tint={color} size={12} />,
          }))}
          value={categoryId.value}
          onSelect={categoryId.onChange}
        />
        <OptionRow
          icon={Music}
          title={t('editor.tone')}
          options={[
            { value: 'default', label: t('tones.default') },
            { value: 'silent', label: t('tones.silent') },
          ]}
          value={tone.value}
          onSelect={tone.onChange}
        />
        <SwitchRow
          icon={Vibrate}
          title={t('editor.vibration')}
          isOn={vibrate.value}
          onChange={vibrate.onChange}
        />
      </ListGroup>
    </>
  );
}
