export const competitionRoutes = {};
