const { TestEnvironment } = require('jest-environment-node');

/** Selects Firestore's Node build: its React Native build needs XMLHttpRequest, which Jest lacks. */
module.exports = class NodeFirebaseEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];
};
