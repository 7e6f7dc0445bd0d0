export const trainingRoutes = {};
