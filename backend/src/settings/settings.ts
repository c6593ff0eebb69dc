import { z } from 'zod';

import { StartupError } from '../startup-error';
import { accountSettings } from './accounts';
import { coreSettings } from './core';
import { mediaSettings } from './media';
import { pageSettings } from './pages';
import { recapSettings } from './recaps';
import { taggingSettings } from './tagging';

const settingsSchema = z.object({
  ...coreSettings,
  ...accountSettings,
  ...mediaSettings,
  ...pageSettings,
  ...recapSettings,
  ...taggingSettings,
});

export type Settings = z.infer<typeof settingsSchema> & { PUBLIC_URL: string };

/** Parses settings from environment variables. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const definedEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const descriptions = result.error.issues.map(
      (issue) => `Invalid setting ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(descriptions.join('\n'));
  }
  const { PUBLIC_URL, PORT } = result.data;
  return { ...result.data, PUBLIC_URL: new URL(PUBLIC_URL ?? `http://localhost:${PORT}`).origin };
}
