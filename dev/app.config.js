const path = require("node:path");
const { expo } = require("../app.json");

// Native projects are generated from ../app.json. This project root only serves JavaScript.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { ...expo.web, favicon: path.join("..", expo.web.favicon) },
};
