export type AttachmentsRoutes = Record<never, never>;

export const attachmentsScreens = {};
