const { expo } = require('@dasti/mobile/app.json');

/** The production configuration, with its asset paths made relative to this directory. */
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../mobile/'));
