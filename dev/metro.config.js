const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
