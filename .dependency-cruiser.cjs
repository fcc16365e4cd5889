const tests = '\\.test\\.tsx?$|/testing/';

/** `from` may not import `to`. Tests may reach anywhere. */
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from },
  to,
});

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true }),
    forbid('core-knows-no-client', '^core/', { path: '^(app|cli)/' }),
    forbid('core-has-no-node', '^core/', { dependencyTypes: ['core'] }),
    forbid('core-has-no-platform', '^core/', {
      path: '(^|node_modules/)(@expo|expo|react|better-sqlite3)',
    }),
    forbid('model-is-pure', '^core/model/', { path: '^core/(?!model/)' }),
    forbid('store-knows-no-capability', '^core/store/', { path: '^core/(?!store|model|time)' }),
    forbid('app-knows-no-cli', '^app/', { path: '^cli/' }),
    forbid('cli-knows-no-app', '^cli/', { path: '^app/' }),
    forbid('ui-knows-no-note', '^app/src/ui/', { path: '^app/src/(?!ui/)' }),
    forbid('components-know-no-screen', '^app/src/(components|data)/', {
      path: '^app/src/(screens|boot|app)/',
    }),
    forbid('adapters-know-no-interface', '^app/src/adapters/', { path: '^app/src/(?!adapters/)' }),
    {
      name: 'capabilities-form-no-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^core/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    exclude: tests,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
