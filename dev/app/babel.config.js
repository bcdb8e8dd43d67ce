module.exports = { extends: require.resolve('@dasti/mobile/babel.config') };
