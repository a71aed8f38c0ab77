/** For development and tests only. It is constant, so that stored data outlives a restart. */
export const DEV_ENCRYPTION_KEY = '00'.repeat(32);
