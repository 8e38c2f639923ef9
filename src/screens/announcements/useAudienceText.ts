import { EVERY_ROLE, type SchoolAnnouncement } from '@rehal/domain';
import { useWords } from '../../hooks/useWords';

/** Such as `Orang tua, Siswa (X-1, X-2)`. */
export function useAudienceText() {
  const { t } = useWords('announcements');
  return ({ audience_roles, class_names }: SchoolAnnouncement): string => {
    const roles = audience_roles.map((role) => t(`common:roles.${role}`)).join(', ');
    if (class_names.length > 0) return `${roles} (${class_names.join(', ')})`;
    return audience_roles.length === EVERY_ROLE.length ? t('everyone') : roles;
  };
}
