export const announcementsCommands = {};
