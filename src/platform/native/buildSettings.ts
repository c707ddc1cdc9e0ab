import { z } from 'zod';

/** The values that `app.config.ts` takes from the environment and embeds as `extra`. */
export const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  mapKitApiKey: z.string().optional(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
  contactEmail: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;
