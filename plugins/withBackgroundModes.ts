import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the exact list. expo-task-manager would add `fetch`, which the app does not use. */
export const withBackgroundModes: ConfigPlugin<string[]> = (config, modes) =>
  withInfoPlist(config, (infoPlist) => {
    infoPlist.modResults.UIBackgroundModes = modes;
    return infoPlist;
  });
