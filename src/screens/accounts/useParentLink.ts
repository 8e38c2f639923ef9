import { askUser, toast } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useSetParentLink } from '../../services/accounts/manage';

type Named = { id: string; name: string };

/** Asks first either way, since a wrong link shows a child to a stranger. Gives whether it was done. */
export function useParentLink() {
  const { t } = useWords('accounts');
  const { run, busy } = useSetParentLink();
  async function askAndChange(change: 'link' | 'unlink', parent: Named, child: Named) {
    const names = { parent: parent.name, child: child.name };
    const agreed = await askUser({
      title: t(`links.${change}Title`),
      body: t(`links.${change}Body`, names),
      confirm: t(`links.${change}`),
      danger: change === 'unlink',
    });
    if (!agreed) return false;
    await run({ student_id: child.id, parent_id: parent.id, linked: change === 'link' });
    toast(t('common:saved'));
    return true;
  }
  return { change: askAndChange, busy };
}
