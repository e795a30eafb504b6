/** Every stated limit, so that forms, the server and refusals name the same number. */
export const LIMITS = {
  searchChars: 500,
  radiusKm: 100,
  pageRows: 50,
  businessesPerOwner: 20,
  branchesPerBusiness: 5000,
  productsPerBusiness: 10_000,
  membersPerBusiness: 200,
  photosPerProduct: 6,
  photosPerRequest: 4,
  legsPerOrder: 6,
  openOrdersPerBuyer: 50,
  handoffTimeoutHours: 24,
  jsonBytes: 1024 * 1024,
  fileBytes: 10 * 1024 * 1024,
  filePixels: 50_000_000,
  photoSidePx: 1280,
  amount: 10 ** 12,
  messageChars: 2000,
};

export const TIMEOUT_MS = { api: 15_000, upload: 60_000, ai: 12_000, sql: 5000, position: 5000 };
