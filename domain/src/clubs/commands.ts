export const clubsCommands = {};
