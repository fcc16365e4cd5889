/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'share',
  name: 'NotesortShare',
  displayName: app.name,
  bundleIdentifier: '.share',
  deploymentTarget: '16.4',
  // The plugin adds the app's group only to a target that declares entitlements.
  entitlements: {},
});
