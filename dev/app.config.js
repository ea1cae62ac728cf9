const { getConfig } = require("expo/config");
const path = require("node:path");

const root = path.join(__dirname, "..");
const { exp: config } = getConfig(root, { isPublicConfig: true });

module.exports = {
  ...config,
  name: `${config.name} (sample)`,
  icon: path.join("..", config.icon),
  web: { ...config.web, favicon: path.join("..", config.icon) },
  android: { ...config.android, adaptiveIcon: undefined },
  plugins: [],
};
