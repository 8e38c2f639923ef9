import type { Role } from './records';

/** The keys that reach these roles in these classes, or in the whole school when no class is named. */
export const audienceKeys = (roles: readonly Role[], classIds: readonly string[]): string[] =>
  roles.flatMap((role) => (classIds.length > 0 ? classIds : ['all']).map((scope) => `${role}:${scope}`));

export const clubAudienceKey = (clubId: string): string => `club:${clubId}`;
