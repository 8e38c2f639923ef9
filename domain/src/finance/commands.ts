export const financeCommands = {};
