/** Starts each of the demo's keys and paths, so that it and the real journal never see each other. */
const PREFIX = 'demo/';

export const inDemo = (name: string) => PREFIX + name;

/** Empty for a name that is not the demo's. */
export const outOfDemo = (name: string) =>
  name.startsWith(PREFIX) ? [name.slice(PREFIX.length)] : [];
