import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  Footnote,
  GroupedList,
  NavigationHeader,
  SPACING,
  Screen,
  SkeletonRows,
} from '../../../ui';
import { AppListError } from '../components/app-list-error';
import { PermissionHolderRow } from '../components/permission-holder-row';
import { PermissionPicker } from '../components/permission-picker';
import { splitByOrigin } from '../domain/app-list';
import { groupAppsByPermission, type PermissionGroup } from '../domain/permission-groups';
import { useAppList } from '../hooks/use-app-list';

export function AppPermissionsScreen() {
  const { t } = useTranslation('installedApps');
  const { apps, hasFailed } = useAppList();
  const [group, setGroup] = useState<PermissionGroup>('camera');
  const appsByGroup = useMemo(() => apps && groupAppsByPermission(apps), [apps]);
  const header = <NavigationHeader title={t('permissions.title')} />;

  if (appsByGroup === null && hasFailed) {
    return (
      <Screen header={header}>
        <AppListError />
      </Screen>
    );
  }

  const { user, system } = splitByOrigin(appsByGroup?.[group] ?? []);
  const holdersTitle = t(`permissions.holders.${group}`);
  const systemHeader =
    user.length === 0
      ? { title: holdersTitle, detail: t('permissions.systemApps') }
      : { title: t('permissions.systemApps') };
  const sections = [
    { id: 'user', header: { title: holdersTitle }, items: user },
    { id: 'system', header: systemHeader, items: system },
  ].filter(({ items }) => items.length > 0);

  return (
    <Screen isScrollable={false} header={header}>
      <GroupedList
        sections={sections}
        getItemKey={(app) => app.packageName}
        renderItem={(app) => <PermissionHolderRow app={app} group={group} />}
        ListHeaderComponent={
          <Column gap={SPACING.md} style={styles.header}>
            {hasFailed && <AppListError />}
            <PermissionPicker
              selectedGroup={group}
              getAppCount={(value) => appsByGroup?.[value].length}
              onSelect={setGroup}
            />
            {appsByGroup === null && <SkeletonRows rowCount={4} />}
          </Column>
        }
        ListEmptyComponent={
          appsByGroup && (
            <EmptyState
              icon={ShieldCheck}
              tint="appPermissions"
              title={t('permissions.noHolders')}
              message={t('permissions.noHoldersHint')}
            />
          )
        }
        ListFooterComponent={
          sections.length === 0 ? null : (
            <Column style={styles.footer}>
              <Footnote>{t('permissions.note')}</Footnote>
            </Column>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  footer: { paddingTop: SPACING.sm },
});
