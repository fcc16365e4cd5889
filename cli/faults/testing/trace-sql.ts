// Loaded into a child before its own code. Around every call to SQLite it writes to descriptor 3
// a `T` if a transaction is open and a `.` if not, so the parent knows where a kill has landed.
import { writeSync } from 'node:fs';
import Database from 'better-sqlite3';

function trace(prototype, method: string) {
  const call = prototype[method];
  prototype[method] = function (...args: unknown[]) {
    const mark = () => writeSync(3, (this.database ?? this).inTransaction ? 'T' : '.');
    mark();
    try {
      return call.apply(this, args);
    } finally {
      mark();
    }
  };
}

const statement = Object.getPrototypeOf(new Database(':memory:').prepare('SELECT 1'));
trace(Database.prototype, 'exec');
trace(statement, 'run');
trace(statement, 'all');
