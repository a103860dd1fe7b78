import { hash } from 'node:crypto';
import { recordsByKind } from '@crew-travel/contract/plan/planOperations';
import type { Plan } from '@crew-travel/contract/plan/plan';

export type IdMaker = (...identity: unknown[]) => string;

/** Makes a new record's id from what it is, so that one file in two people's drafts is published once. */
export function idMaker(...plans: [Plan, ...Plan[]]): IdMaker {
  const taken = new Set(
    plans.flatMap((plan) => Object.values(recordsByKind(plan)).flatMap((records) => [...records.keys()])),
  );
  const lastFor = new Map<string, string>();
  const idFrom = (seed: string): string =>
    hash('sha1', seed).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  return (...identity) => {
    const seed = JSON.stringify([plans[0].weekend.id, identity]);
    let id = idFrom(lastFor.get(seed) ?? seed);
    while (taken.has(id)) id = idFrom(id);
    taken.add(id);
    lastFor.set(seed, id);
    return id;
  };
}
