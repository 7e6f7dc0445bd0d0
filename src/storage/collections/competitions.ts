export const competitionCollections = {};
