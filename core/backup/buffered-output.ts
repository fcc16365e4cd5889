import type { FileSink } from './backup-folder';

export interface Output {
  /** How many bytes have been written. */
  position(): number;
  write(piece: string | Uint8Array): Promise<void>;
  flush(): Promise<void>;
}

const BUFFER_BYTES = 256 * 1024;

/** Gathers small pieces into large writes. */
export function bufferedOutput(sink: FileSink): Output {
  const encoder = new TextEncoder();
  const buffer = new Uint8Array(BUFFER_BYTES);
  let [held, position] = [0, 0];

  async function flush(): Promise<void> {
    if (held > 0) await sink.write(buffer.subarray(0, held));
    held = 0;
  }

  return {
    position: () => position,
    flush,
    async write(piece) {
      const bytes = typeof piece === 'string' ? encoder.encode(piece) : piece;
      position += bytes.length;
      if (held + bytes.length > BUFFER_BYTES) await flush();
      if (bytes.length > BUFFER_BYTES) return sink.write(bytes);
      buffer.set(bytes, held);
      held += bytes.length;
    },
  };
}
