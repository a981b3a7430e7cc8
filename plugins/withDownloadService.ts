import { cp } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

/** react-native-background-actions declares this service without the type that Android 14 requires. */
const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** The 96 px icon is 24 dp at this density. The background task refers to it by its file name. */
const ICON_RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

interface DownloadServiceOptions {
  /** Path from the project directory. */
  notificationIcon: string;
}

const withServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME);
    const attributes = { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });

const withNotificationIcon: ConfigPlugin<string> = (config, iconPath) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, iconPath), path.join(platformProjectRoot, ICON_RESOURCE_PATH));
      return modConfig;
    },
  ]);

/** Configures the Android foreground service that keeps downloads running in the background. */
const withDownloadService: ConfigPlugin<DownloadServiceOptions> = (config, { notificationIcon }) =>
  withNotificationIcon(withServiceType(config), notificationIcon);

export default withDownloadService;
