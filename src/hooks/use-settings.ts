import { createContext, use } from 'react';
import * as v from 'valibot';

import { AppSettingsSchema, type AppSettings } from '@/core/settings';

export const SettingsContext = createContext<AppSettings>(v.parse(AppSettingsSchema, {}));

/** The stored settings, read before any screen shows. Change them with `services.settings`. */
export function useSettings(): AppSettings {
  return use(SettingsContext);
}
