const { expo } = require('../app.json');

/** The release configuration, with its asset paths relative to this directory. */
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
