module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    // zustand/middleware reads import.meta, which neither Hermes nor a classic browser script supports.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  };
};
