// This Expo project only serves JavaScript. Native builds, and their plugins, use ../app.json.
const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  web: { output: "single", favicon: require.resolve("../assets/images/favicon.png") },
};
