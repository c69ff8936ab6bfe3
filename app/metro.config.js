const { getDefaultConfig } = require('expo/metro-config');
const { basename, join } = require('node:path');

const config = getDefaultConfig(__dirname);

// The web build puts an icon font and glyph map of only the icons in use in this folder (scripts/lib/iconFont.js).
const ICON_FONT_DIR = process.env.ICON_FONT_DIR;
if (ICON_FONT_DIR) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      /\/Ionicons\.(ttf|json)$/.test(name) ? join(ICON_FONT_DIR, basename(name)) : name,
      platform,
    );
}

module.exports = config;
