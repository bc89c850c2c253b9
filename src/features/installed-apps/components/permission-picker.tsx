import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Contact from 'lucide-react-native/icons/contact';
import Footprints from 'lucide-react-native/icons/footprints';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import {
  Column,
  Icon,
  RADIUS,
  SPACING,
  Skeleton,
  Text,
  Touchable,
  useIsCompact,
  useTheme,
  type IconComponent,
} from '../../../ui';
import { PERMISSION_GROUPS, type PermissionGroup } from '../domain/permission-groups';

const PERMISSION_ICONS: Record<PermissionGroup, IconComponent> = {
  camera: Camera,
  microphone: Mic,
  location: MapPin,
  contacts: Contact,
  photos: ImageIcon,
  sms: MessageSquare,
  phone: Phone,
  calendar: CalendarDays,
  activity: Footprints,
};

const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface PermissionTileProps {
  group: PermissionGroup;
  /** Undefined until the apps are read. */
  appCount: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function PermissionTile({ group, appCount, isSelected, onPress }: PermissionTileProps) {
  const { t } = useTranslation('installedApps');
  const { colors, tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  const titleVariant = useIsCompact() ? 'footnote' : 'subhead';
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  const tileColors = isSelected
    ? { backgroundColor: tints.appPermissions.subtle, borderColor: tints.appPermissions.graphic }
    : { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, { flexBasis }, tileColors]}
    >
      <Icon icon={PERMISSION_ICONS[group]} tint="appPermissions" size={22} />
      <Column style={{ alignSelf: 'stretch' }}>
        <Text variant={titleVariant} weight="600" numberOfLines={1} adjustsFontSizeToFit>
          {t(`permissions.groups.${group}`)}
        </Text>
        {appCount === undefined ? (
          <Column justify="center" style={styles.countPlaceholder}>
            <Skeleton width={44} height={8} />
          </Column>
        ) : (
          <Text variant="footnote" color="textSecondary">
            {t('permissions.appCount', { count: appCount })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

interface PermissionPickerProps {
  selectedGroup: PermissionGroup;
  getAppCount: (group: PermissionGroup) => number | undefined;
  onSelect: (group: PermissionGroup) => void;
}

export function PermissionPicker({ selectedGroup, getAppCount, onSelect }: PermissionPickerProps) {
  const { t } = useTranslation('installedApps');
  return (
    <View role="radiogroup" aria-label={t('permissions.pickerLabel')} style={styles.grid}>
      {PERMISSION_GROUPS.map((group) => (
        <PermissionTile
          key={group}
          group={group}
          appCount={getAppCount(group)}
          isSelected={group === selectedGroup}
          onPress={() => onSelect(group)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: 6,
    paddingStart: 10,
    paddingEnd: 2,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.group,
  },
  countPlaceholder: { height: 18 },
});
