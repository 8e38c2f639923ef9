export const recordsCommands = {};
