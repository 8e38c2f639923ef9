import { EVERY_ROLE, type SchoolAnnouncement } from '@rehal/domain';
import { useWords } from '../../hooks/useWords';

/** Formats an audience, such as `{ roles: 'Orang tua, Siswa', classes: 'X-1, X-2' }`. `classes` is empty for all classes. */
export function useAudienceText() {
  const { t } = useWords('announcements');
  return ({ audience_roles, class_names }: SchoolAnnouncement) => {
    const isForEveryone = audience_roles.length === EVERY_ROLE.length && class_names.length === 0;
    return {
      roles: isForEveryone ? t('everyone') : audience_roles.map((role) => t(`roles.${role}`)).join(', '),
      classes: class_names.join(', '),
    };
  };
}
