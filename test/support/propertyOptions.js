/** Options for fast-check: a fixed seed keeps every run identical. */
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
