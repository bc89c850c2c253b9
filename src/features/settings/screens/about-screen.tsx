import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BellMark,
  Column,
  GradientBackground,
  IconTile,
  ListGroup,
  ListRow,
  NavigationHeader,
  SPACING,
  Screen,
  Section,
  Text,
  useTheme,
  useUiPorts,
} from '../../../ui';

const PRIVACY_ITEMS = [
  { id: 'storage', icon: Smartphone },
  { id: 'tracking', icon: UserX },
  { id: 'network', icon: Globe },
  { id: 'permissions', icon: KeyRound },
] as const;
const CREDIT_IDS = ['cities', 'prayer', 'rates', 'design'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const { appVersion } = useUiPorts();
  return (
    <Screen header={<NavigationHeader title={t('about.title')} />}>
      <Column align="center" style={styles.identity}>
        <View style={styles.appIcon}>
          <GradientBackground axis="vertical" />
          <View>
            <BellMark
              size={58}
              bellColor={colors.onGradient}
              checkColor={colors.gradientStart}
              pearlColor={colors.sun}
            />
          </View>
        </View>
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="footnote" color="textSecondary">
          {t('about.version', { version: appVersion })}
        </Text>
      </Column>
      <Section title={t('about.privacyTitle')}>
        <ListGroup>
          {PRIVACY_ITEMS.map(({ id, icon }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={icon} />}
              title={t(`about.privacy.${id}.title`)}
              subtitle={t(`about.privacy.${id}.text`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('about.creditsTitle')}>
        <ListGroup>
          {CREDIT_IDS.map((id) => (
            <ListRow
              key={id}
              title={t(`about.credits.${id}.title`)}
              subtitle={t(`about.credits.${id}.text`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.sm },
  appIcon: {
    width: 84,
    height: 84,
    marginBottom: SPACING.md,
    borderRadius: 20,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
