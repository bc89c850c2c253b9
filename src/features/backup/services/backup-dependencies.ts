import type { Clock } from '../../../ports/clock';
import type { FilePicker } from '../../../ports/file-picker';
import type { FileSharer } from '../../../ports/file-sharer';
import type { FileSystem } from '../../../ports/file-system';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import type { ArchivesService } from '../../archives';
import type { SchedulingService } from '../../scheduling';

export interface BackupDependencies {
  archives: ArchivesService;
  clock: Clock;
  database: Database;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
  idGenerator: IdGenerator;
  scheduling: SchedulingService;
}
