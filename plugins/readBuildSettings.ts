import { z } from 'zod';

import type { BuildSettings } from '../src/platform/native/buildSettings';

const DEVELOPMENT_API_URL = 'http://localhost:8000';

const environmentSchema = z.object({
  API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .optional(),
  MAPKIT_API_KEY: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com').optional(),
  CONTACT_EMAIL: z.email().optional(),
});

/** Throws when a value is malformed, or when a release build lacks an HTTPS `API_URL`. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);
  }
  // Expo CLI, Xcode and Gradle all evaluate the app config in this mode for a release.
  if (environment.NODE_ENV === 'production' && !data.API_URL?.startsWith('https://')) {
    throw new Error('A release build needs API_URL to be an https:// address. See .env.example.');
  }
  return {
    apiUrl: (data.API_URL ?? DEVELOPMENT_API_URL).replace(/\/+$/, ''),
    mapKitApiKey: data.MAPKIT_API_KEY,
    googleWebClientId: data.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: data.GOOGLE_IOS_CLIENT_ID,
    contactEmail: data.CONTACT_EMAIL,
  };
}
