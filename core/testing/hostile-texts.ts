/** Each would do something if it were taken for markup, a query, a pattern, a path or a command. */
export const HOSTILE_TEXTS = [
  '<img src=x onerror=alert(1)>',
  '</title><script>alert(1)</script>',
  '&lt;b&gt; &amp; ]]> <!--',
  "'); DROP TABLE notes; --",
  '" OR text:* NEAR(a b) ^c',
  '100% _ \\ [a-z] (.*) $& ${x} %s',
  'javascript:alert(1)',
  '../../up/..\\..\\con.txt',
  '--- id: !!js/function *a &b',
  '\x1b]0;title\x07\x1b[2J\x9b31m \u202egpj.exe',
] as const;
