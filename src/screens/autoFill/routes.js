export const autoFillRoutes = [];
