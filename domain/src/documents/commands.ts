export const documentsCommands = {};
