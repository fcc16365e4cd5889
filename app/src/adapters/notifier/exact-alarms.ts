import { requireOptionalNativeModule } from 'expo';

interface ExactAlarms {
  isAllowed(): boolean;
  openSettings(): void;
}

/** Null except on Android, the one system that may delay a reminder. */
export const exactAlarms = requireOptionalNativeModule<ExactAlarms>('ExactAlarms');
