export {
  HIJRI_ADJUSTMENTS_DAYS,
  SNOOZE_MINUTES_RANGE,
  THEME_PREFERENCES,
  getDefaultPreferences,
  getPauseEndMs,
} from './domain/preferences';
export * from './hooks/use-preferences';
export * from './services/preferences-service';
