import Tag from 'lucide-react-native/icons/tag';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColorDot, Footnote, ListGroup, OptionRow, SwitchRow, useUiPorts } from '../../../ui';
import type { TaskDraft } from '../domain/task';
import { useCategories } from '../hooks/use-categories';
import { FollowUpRow } from './follow-up-row';
import { ImportanceField } from './importance-field';
import { ToneRow } from './tone-row';

export function TaskOptionFields({ control }: { control: Control<TaskDraft> }) {
  const { t } = useTranslation(['reminders', 'scheduling']);
  const isIos = useUiPorts().platform === 'ios';
  const categories = useCategories();
  const important = useController({ control, name: 'important' }).field;
  const categoryId = useController({ control, name: 'categoryId' }).field;
  const tone = useController({ control, name: 'tone' }).field;
  const vibrate = useController({ control, name: 'vibrate' }).field;
  const followUpMin = useController({ control, name: 'followUpMin' }).field;
  const category = categories.find(({ id }) => id === categoryId.value);

  return (
    <>
      <ImportanceField isImportant={important.value} onChange={important.onChange} />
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
        <ToneRow tone={tone.value} onChange={tone.onChange} />
        <SwitchRow
          icon={Vibrate}
          title={t('editor.vibration')}
          isOn={vibrate.value}
          onChange={vibrate.onChange}
        />
        <FollowUpRow followUpMin={followUpMin.value ?? null} onChange={followUpMin.onChange} />
      </ListGroup>
      {isIos && Boolean(followUpMin.value) && (
        <Footnote>{t('scheduling:followUp.iosHint')}</Footnote>
      )}
    </>
  );
}
