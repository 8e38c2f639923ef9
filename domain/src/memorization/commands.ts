export const memorizationCommands = {};
