/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'widget',
  name: 'NotesortWidgets',
  displayName: app.name,
  bundleIdentifier: '.widgets',
  // Controls need iOS 18.
  deploymentTarget: '18.0',
  // The plugin adds the app's group only to a target that declares entitlements.
  entitlements: {},
});
