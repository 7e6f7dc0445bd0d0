export const referenceRoutes = {};
