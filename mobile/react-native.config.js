module.exports = {
  project: {
    ios: { sourceDir: 'ios' },
    android: { sourceDir: 'android' },
  },
};
