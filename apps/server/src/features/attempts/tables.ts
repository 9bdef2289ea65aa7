export interface AttemptTables {
  attemptCounters: { key: string; attemptCount: number; expiresAt: number };
}
