export const closureRoutes = [];
