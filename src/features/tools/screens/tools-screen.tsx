import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen, Section, useCollapsingHeader } from '../../../ui';
import { useHasRestrictedTools } from '../../installed-apps';
import { ApkExtractorTile } from '../components/apk-extractor-tile';
import { AppPermissionsTile } from '../components/app-permissions-tile';
import { ArchivesTile } from '../components/archives-tile';
import { CleanerTile } from '../components/cleaner-tile';
import { CodeHistoryTile, CreateCodeTile, ScanCodeTile } from '../components/code-tiles';
import { CurrencyTile } from '../components/currency-tile';
import { DeviceInfoTile } from '../components/device-info-tile';
import { FilesTile } from '../components/files-tile';
import { GoldTile } from '../components/gold-tile';
import { HabitsTile } from '../components/habits-tile';
import { TileGrid } from '../components/tile-grid';
import { UnitsTile } from '../components/units-tile';
import { VehiclesTile } from '../components/vehicles-tile';
import { WaterTile } from '../components/water-tile';
import { ZakatTile } from '../components/zakat-tile';

export function ToolsScreen() {
  const { t } = useTranslation(['tools', 'common']);
  const hasRestrictedTools = useHasRestrictedTools();
  const title = t('common:tabs.tools');
  return (
    <Screen hasTabBar {...useCollapsingHeader(title)}>
      <LargeHeader title={title} />
      <Section title={t('money')} color="textPrimary">
        <GoldTile />
        <TileGrid columnCount={2}>
          <ZakatTile />
          <CurrencyTile />
        </TileGrid>
      </Section>
      <Section title={t('everyday')} color="textPrimary">
        <TileGrid columnCount={2}>
          <WaterTile />
          <HabitsTile />
          <VehiclesTile />
          <UnitsTile />
        </TileGrid>
      </Section>
      <Section title={t('codes')} color="textPrimary">
        <TileGrid columnCount={3}>
          <ScanCodeTile />
          <CreateCodeTile />
          <CodeHistoryTile />
        </TileGrid>
      </Section>
      <Section title={t('phone')} color="textPrimary">
        <TileGrid columnCount={3}>
          {hasRestrictedTools && <FilesTile />}
          {hasRestrictedTools && <CleanerTile />}
          <ArchivesTile />
          {hasRestrictedTools && <ApkExtractorTile />}
          <DeviceInfoTile />
          {hasRestrictedTools && <AppPermissionsTile />}
        </TileGrid>
      </Section>
    </Screen>
  );
}
