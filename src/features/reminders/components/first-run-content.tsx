import { useRouter } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';

import {
  BellMark,
  Column,
  EmptyState,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  SPACING,
  Section,
  useCurrentTime,
  useLocalizer,
  useTheme,
} from '../../../ui';
import { TEMPLATE_IDS, createTemplate } from '../domain/templates';
import { describeAlert } from '../services/describe-alert';

const TEMPLATE_TILES = {
  adhkar: { icon: Sunset, tint: 'zakat' },
  bill: { icon: ReceiptText, tint: 'metals' },
  medicine: { icon: Pill, tint: 'water' },
} as const;

export function FirstRunContent() {
  const { t } = useTranslation('reminders');
  const { colors, tints } = useTheme();
  const localizer = useLocalizer();
  const { today } = useCurrentTime();
  const router = useRouter();
  return (
    <Column gap={SPACING.sm} style={{ paddingTop: SPACING.md }}>
      <EmptyState
        illustration={
          <BellMark
            size={80}
            bellColor={colors.accentText}
            checkColor={colors.accentSubtle}
            pearlColor={tints.metals.graphic}
          />
        }
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('addReminder'),
          icon: Plus,
          onPress: () => router.push('/reminder/new'),
        }}
      />
      <Section title={t('empty.templates')}>
        <ListGroup>
          {TEMPLATE_IDS.map((templateId) => (
            <ListRow
              key={templateId}
              leading={<IconTile {...TEMPLATE_TILES[templateId]} />}
              title={t(`templates.${templateId}`)}
              subtitle={describeAlert(createTemplate(templateId, today).rule, localizer)}
              trailing={<Icon icon={Plus} color="accentText" />}
              onPress={() => router.push(`/reminder/new?template=${templateId}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Column>
  );
}
