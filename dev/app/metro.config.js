module.exports = require('@dasti/mobile/createMetroConfig')(__dirname);
