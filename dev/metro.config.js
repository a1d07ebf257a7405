const os = require("node:os");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

const SOURCE_DIRECTORIES = ["app", "assets", "core", "src"];

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// Expo watches only the workspaces, so it would serve stale code after an edit outside dev/.
config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => path.join(__dirname, "..", name)));
// The default leaves one core idle, which nearly doubles the first build on two cores.
config.maxWorkers = os.availableParallelism();

module.exports = config;
