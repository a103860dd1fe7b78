/** A phone has one bundle, so there is nothing to load. */
export function loadSharedChunkOnDemand(): void {}
