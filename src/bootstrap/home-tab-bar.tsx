import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';

import { useRemindersService } from '../features/reminders';
import { TabBar, useRecords } from '../ui';

const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tabs.reminders', icon: Bell },
  { routeName: 'tools', href: '/tools', labelKey: 'tabs.tools', icon: LayoutGrid },
  { routeName: 'settings', href: '/settings', labelKey: 'tabs.settings', icon: Settings2 },
] as const;

export function HomeTabBar({ state }: BottomTabBarProps) {
  const { t } = useTranslation(['common', 'reminders']);
  const router = useRouter();
  const hasTasks = useRecords(useRemindersService().tasks).length > 0;
  const selectedRouteName = state.routes[state.index]?.name;
  const addAction = {
    label: t('reminders:addReminder'),
    onPress: () => router.push('/reminder/new'),
  };

  return (
    <TabBar
      tabs={TABS.map(({ routeName, href, labelKey, icon }) => ({
        label: t(labelKey),
        icon,
        isSelected: routeName === selectedRouteName,
        onPress: () => router.navigate(href),
      }))}
      // The empty list has its own Add button.
      addAction={selectedRouteName === 'index' && hasTasks ? addAction : undefined}
    />
  );
}
