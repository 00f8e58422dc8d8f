export type ReportsRoutes = {
  Statement: { partyId: string };
};

export const reportsScreens = {};
