// Node supports all the syntax in use, so only module syntax is transformed.
module.exports = {
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};
