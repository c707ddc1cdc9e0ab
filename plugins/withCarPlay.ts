import {
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { insertText } from './insertText';

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'CarPlay',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
  },
};

const LAUNCH_ANCHOR = '  public override func application(';
const RETURN_ANCHOR =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const DELEGATE_ANCHOR = '  override func sourceURL(';

const ROOT_VIEW_METHOD = `  // Called by react-native-auto-play, which finds it by selector.
  @objc func getRootViewForAutoplay(moduleName: String, initialProperties: [String: Any]?) -> UIView? {
    return (reactNativeFactory as? ExpoReactNativeFactory)?.recreateRootView(
      withBundleURL: nil,
      moduleName: moduleName,
      initialProps: initialProperties,
      launchOptions: nil
    )
  }

`;

const HOST_STARTUP = `    // A launch by CarPlay or by a location event connects no phone scene, so JavaScript starts here.
    // The scenes that connect later share this host.
    defer {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }
`;

const SPLASH_EXCLUSION = `  // The default covers every root view with the splash screen, which only the phone's root hides.
  override func customize(_ rootView: UIView) {
    if (rootView as? RCTSurfaceHostingProxyRootView)?.moduleName != "AutoPlayRoot" {
      super.customize(rootView)
    }
  }

`;

/** Adds the CarPlay scene and entitlement, and runs JavaScript in a launch without a phone scene. */
export const withCarPlay: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (entitlements) => {
    entitlements.modResults['com.apple.developer.carplay-maps'] = true;
    return entitlements;
  });
  config = withInfoPlist(config, (infoPlist) => {
    infoPlist.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return infoPlist;
  });
  return withAppDelegate(config, (appDelegate) => {
    let { contents } = appDelegate.modResults;
    contents = insertText(contents, LAUNCH_ANCHOR, ROOT_VIEW_METHOD);
    contents = insertText(contents, RETURN_ANCHOR, HOST_STARTUP);
    appDelegate.modResults.contents = insertText(contents, DELEGATE_ANCHOR, SPLASH_EXCLUSION);
    return appDelegate;
  });
};
