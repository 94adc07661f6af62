/** The first key of each two-key advisory lock, so that different uses never collide. */
export const LOCK_NAMESPACES = {job: 1, userPartition: 2, pushToken: 3} as const;
