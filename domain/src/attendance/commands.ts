export const attendanceCommands = {};
