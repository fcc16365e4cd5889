import { expect, test } from 'vitest';
import { isPrivateHost } from './private-host';

test.each([
  ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.31.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1'],
  ...['2130706433', '0x7f.1', '0177.0.0.1', '224.0.0.1', '255.255.255.255', '127.0.0.1.'],
  ...['[::1]', '[::]', '[fd00::1]', 'fe80::1%en0', '[::ffff:7f00:1]', '[::7f00:1]'],
  ...['[64:ff9b::a00:1]', '[2002:a00:1::]', '１２７。０。０。１', 'nas.lo\u00adcal'],
  ...[
    'localhost',
    'LOCALHOST.',
    'app.localhost',
    'router',
    'nas.local',
    'db.internal',
    'a.home.arpa',
  ],
])('%s is private', (host) => expect(isPrivateHost(host)).toBe(true));

test.each([
  ...[
    'example.org',
    'example.org.',
    'local.example.org',
    'xn--bcher-kva.example',
    '172.32.0.1',
    'пример.example',
  ],
  ...['[2606:4700::1]', '[::ffff:ac20:1]', '[64:ff9b::ac20:1]'],
])('%s is public', (host) => expect(isPrivateHost(host)).toBe(false));
