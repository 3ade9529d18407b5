const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

function createColourMod(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: 'accent', value });
    return config;
  };
}

function setThemeAccent(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/accent',
  });
  return config;
}

/** Colours Android's date and time pickers, text cursor and selection, which default to teal. */
module.exports = function setAndroidAccent(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColourMod(light)],
    [withAndroidColorsNight, createColourMod(dark)],
    [withAndroidStyles, setThemeAccent],
  ]);
};
