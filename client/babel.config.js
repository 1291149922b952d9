// Metro finds this preset by itself; jest does not.
module.exports = { presets: ['babel-preset-expo'] };
