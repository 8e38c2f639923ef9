module.exports = require('../metro.base.cjs')(__dirname);
