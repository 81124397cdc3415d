let issued = 0;

/** UUIDs in a fixed order, which spread over the shards as random ones do. */
export const newId = () => `fa4e0000-0000-4000-8000-${(++issued).toString(16).padStart(12, '0')}`;
