const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

async function copyIcon(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(
    path.join(projectRoot, 'assets/notification-icon.xml'),
    path.join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
  );
  return config;
}

/** Adds the monochrome status bar icon, without which Android shows a blank shape. */
module.exports = (config) => withDangerousMod(config, ['android', copyIcon]);
