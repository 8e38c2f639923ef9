const { expo } = require('../app.json');

// The same app as the release, with its artwork one folder up.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));
