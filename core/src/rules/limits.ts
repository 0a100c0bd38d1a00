export const LIMITS = {
  nameLength: 300,
  descriptionLength: 5000,
  textLength: 20_000,
  signatureLength: 60_000,
  /** Of its data URI. */
  logoLength: 700_000,
  tags: 50,
  lines: 300,
  cents: 999_999_999_999,
  itemLitres: 100_000,
  photosPerJob: 30,
  /** The longest, in pixels. */
  photoEdge: 1600,
  photoQualityPct: 70,
  operationsPerBatch: 500,
} as const;
