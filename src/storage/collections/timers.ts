export const timerCollections = {};
