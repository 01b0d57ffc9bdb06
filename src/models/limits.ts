/** Every limit that a message can name. Amounts are in rupiah and lengths in characters. */
export const LIMITS = {
  minSchoolNameLength: 2,
  maxNameLength: 80,
  maxClassNameLength: 30,
  maxNoteLength: 200,
  maxBarcodeLength: 64,
  maxStudentNoLength: 30,
  minPasswordLength: 6,
  minPrice: 1,
  maxPrice: 10_000_000,
  minQuantity: 1,
  maxQuantity: 100_000,
  minTopUp: 1_000,
  maxTopUp: 10_000_000,
  minAdjustment: 1,
  maxAdjustment: 10_000_000,
  maxChange: 1_000_000,
} as const;

export const DEFAULT_LOW_STOCK_THRESHOLD = 5;
