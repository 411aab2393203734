// The Expo CLI calls Promise.withResolvers, which Node 20 does not define.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.dirname(__dirname);
const appConfig = require(path.join(repositoryRoot, "metro.config.js"));
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
