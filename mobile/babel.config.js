module.exports = {
  // zustand's middleware uses import.meta, which would leave the web build blank.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
