export const schoolCommands = {};
