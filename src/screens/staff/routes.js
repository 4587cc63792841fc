export const staffRoutes = [];
