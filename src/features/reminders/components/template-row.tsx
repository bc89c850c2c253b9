import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sunset from 'lucide-react-native/icons/sunset';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow, useCurrentTime, useLocalizer } from '../../../ui';
import { createTemplate, type TemplateId } from '../domain/templates';
import { describeAlert } from '../services/describe-alert';

const TEMPLATE_TILES = {
  adhkar: { icon: Sunset, tint: 'zakat' },
  bill: { icon: ReceiptText, tint: 'metals' },
  medicine: { icon: Pill, tint: 'water' },
  suhoor: { icon: MoonStar, tint: 'units' },
  iftar: { icon: Utensils, tint: 'habits' },
} as const;

export function TemplateRow({
  templateId,
  onPress,
}: {
  templateId: TemplateId;
  onPress: () => void;
}) {
  const { t } = useTranslation('reminders');
  const localizer = useLocalizer();
  const { today } = useCurrentTime();
  return (
    <ListRow
      leading={<IconTile {...TEMPLATE_TILES[templateId]} />}
      title={t(`templates.${templateId}`)}
      subtitle={describeAlert(createTemplate(templateId, today).rule, localizer)}
      trailing={<Icon icon={Plus} color="accentText" />}
      onPress={onPress}
    />
  );
}
