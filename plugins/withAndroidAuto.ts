import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

/** The car library's manifest declares the car service, and these permissions for unused features. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

export const withAndroidAuto: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
