export const gradesCommands = {};
