module.exports = { ...require('../devAppConfig'), platforms: ['web'] };
