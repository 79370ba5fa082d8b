const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Android draws text selections and the date dialog in `colorAccent`, which defaults to teal. */
module.exports = function withAccentColor(config, { color }) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: color,
    });
    return stylesConfig;
  });
};
