export const recordCollections = {};
