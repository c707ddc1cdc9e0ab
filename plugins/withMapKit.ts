import { withPodfile, withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

import { insertText } from './insertText';

/** Selects the lite MapKit, which draws the map and leaves out Yandex's search and routing. */
export const withMapKit: ConfigPlugin = (config) => {
  config = withPodfile(config, (podfile) => {
    podfile.modResults.contents = insertText(
      podfile.modResults.contents,
      'prepare_react_native_project!',
      `ENV['USE_YANDEX_MAPS_LITE'] = '1'\n\n`,
    );
    return podfile;
  });
  // The library compares this value with a boolean, so a Gradle property (a string) has no effect.
  return withProjectBuildGradle(config, (gradle) => {
    gradle.modResults.contents = insertText(
      gradle.modResults.contents,
      'allprojects {',
      'ext.useYandexMapsLite = true\n\n',
    );
    return gradle;
  });
};
