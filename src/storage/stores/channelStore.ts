import type { Base } from '../../domain/sequence/iupac';
import type { Channels } from '../../domain/trace/decodedTrace';
import { insertRow, selectFirstRow } from '../sql';
import type { SqlDriver } from '../sqlDriver';

export interface ChannelStore {
  get(traceId: string): Promise<Channels | null>;
  insert(traceId: string, channels: Channels): Promise<void>;
}

interface ChannelRow extends Record<Lowercase<Base>, Uint8Array> {
  is_signed: number;
}

/** Typed arrays use the processor's byte order, which is little-endian on iOS and Android. */
function viewAsBytes(samples: Channels[Base]): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function createChannelStore(driver: SqlDriver): ChannelStore {
  return {
    async get(traceId) {
      const sql = 'SELECT is_signed, a, c, g, t FROM trace_channels WHERE trace_id = ?';
      const row = await selectFirstRow<ChannelRow>(driver, sql, [traceId]);
      if (!row) return null;
      const viewAsSamples = ({ buffer }: Uint8Array) =>
        row.is_signed ? new Int16Array(buffer) : new Uint16Array(buffer);
      return {
        A: viewAsSamples(row.a),
        C: viewAsSamples(row.c),
        G: viewAsSamples(row.g),
        T: viewAsSamples(row.t),
      };
    },

    insert: (traceId, channels) =>
      insertRow(driver, 'trace_channels', {
        trace_id: traceId,
        is_signed: Number(channels.A instanceof Int16Array),
        a: viewAsBytes(channels.A),
        c: viewAsBytes(channels.C),
        g: viewAsBytes(channels.G),
        t: viewAsBytes(channels.T),
      }),
  };
}
