import type { ZoneTable } from '@crew-travel/contract/time/zoneRules';
import { followZoneTable } from '@crew-travel/contract/time/zones';

const STORED_AS = 'zone rules';

interface Storage {
  read<Value>(key: string): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
}

/** Keeps the server's zone rules on the phone, so that no time is drawn or read by the phone's own. */
export interface ZoneKeeper {
  restore(): Promise<void>;
  /** Fetches the table unless this version is held. A failure is made good by the next answer. */
  follow(version: string, fetchTable: () => Promise<ZoneTable>): Promise<void>;
  /** The vault has been wiped. */
  forget(): void;
}

export function createZoneKeeper(storage: Storage): ZoneKeeper {
  let held: string | undefined;
  let fetching: Promise<void> | undefined;

  function hold(table: ZoneTable): void {
    followZoneTable(table);
    held = table.version;
  }

  return {
    async restore() {
      const stored = await storage.read<ZoneTable>(STORED_AS);
      if (stored) hold(stored);
    },
    async follow(version, fetchTable) {
      if (version === held) return;
      await (fetching ??= fetchTable()
        .then((table) => {
          hold(table);
          return storage.write(STORED_AS, table);
        })
        .catch(() => undefined)
        .finally(() => (fetching = undefined)));
    },
    forget() {
      held = undefined;
    },
  };
}
