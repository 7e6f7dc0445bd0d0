export type Locale = {
  /** Returns the device's ISO 3166-1 alpha-2 region code, or null if it has none. */
  getRegionCode: () => string | null;
};
