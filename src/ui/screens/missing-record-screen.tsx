import { useRouter } from 'expo-router';

import { EmptyState } from '../feedback/empty-state';
import type { IconComponent } from '../primitives/icon';
import type { TintName } from '../theme/tints';
import { NavigationHeader } from './headers';
import { Screen } from './screen';

interface MissingRecordScreenProps {
  headerTitle: string;
  icon: IconComponent;
  tint: TintName;
  title: string;
  message: string;
  action: { label: string; route: string };
}

/** Replaces the screen of a record that was deleted after its link or notification was made. */
export function MissingRecordScreen({ headerTitle, action, ...state }: MissingRecordScreenProps) {
  const router = useRouter();
  return (
    <Screen header={<NavigationHeader title={headerTitle} />}>
      <EmptyState
        {...state}
        action={{ label: action.label, onPress: () => router.dismissTo(action.route) }}
      />
    </Screen>
  );
}
