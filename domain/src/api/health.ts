export interface Health {
  /** `degraded` when the last refresh failed; the last good figures stay in service. */
  status: 'ok' | 'degraded';
  /** True when every figure and listing is generated. The app then labels each screen. */
  sample: boolean;
  /** Why the last refresh failed, or null. */
  refreshError: string | null;
}
