import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { BellMark, Column, EmptyState, ListGroup, SPACING, Section, useTheme } from '../../../ui';
import { TemplateRow } from './template-row';

const FIRST_RUN_TEMPLATE_IDS = ['adhkar', 'bill', 'medicine'] as const;

export function FirstRunContent() {
  const { t } = useTranslation('reminders');
  const { colors, tints } = useTheme();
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
          {FIRST_RUN_TEMPLATE_IDS.map((templateId) => (
            <TemplateRow
              key={templateId}
              templateId={templateId}
              onPress={() => router.push(`/reminder/new?template=${templateId}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Column>
  );
}
