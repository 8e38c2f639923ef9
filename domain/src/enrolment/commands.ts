export const enrolmentCommands = {};
