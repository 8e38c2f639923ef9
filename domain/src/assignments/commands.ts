export const assignmentsCommands = {};
