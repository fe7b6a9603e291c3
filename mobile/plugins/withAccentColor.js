const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

function setAccentColor(config) {
  config.modResults = assignStylesValue(config.modResults, {
    add: true,
    parent: getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorPrimary',
  });
  return config;
}

/** Gives `primaryColor` to Android's alerts, pickers and selection handles, which default to teal. */
module.exports = (config) => withAndroidStyles(config, setAccentColor);
