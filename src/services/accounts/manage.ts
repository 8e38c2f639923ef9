import { accountSearchText, matchesAccount, searchKeyOf, type Account, type Role } from '@rehal/domain';
import { useSession } from '../../context/session';
import { useSettled } from '../../hooks/useSettled';
import { derive } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, usePagedList, useRecord, type Cache } from '../reads';
import { childrenOfParent } from '../school/queries';
import { accountsMatching, accountsOfFamily, accountsWithRole, everyAccount } from './queries';
import { rereadOwnAccount } from './signIn';

/** By name or identifier. It waits while nothing is typed. */
export function useAccountSearch(typed: string) {
  const key = useSettled(searchKeyOf(accountSearchText(typed)));
  return derive(usePagedList(accountsMatching, key ? { search_keys: key } : null), (found) =>
    found.filter((account) => matchesAccount(typed, account)),
  );
}

export function useAccountsByRole(role: Role | null) {
  const everyone = usePagedList(everyAccount, role ? null : {});
  const some = usePagedList(accountsWithRole, role && { roles: role });
  return role ? some : everyone;
}

export const useAccount = (id: string | undefined) => useRecord('users', id);
export const useChildrenOf = (parentId: string) => useList(childrenOfParent, { parent_ids: parentId });

/** The student's own account and their parents'. */
export const useFamilyAccounts = (studentId: string) => useList(accountsOfFamily, { student_ids: studentId });

const keepAccount = (cache: Cache, account: Account) => cache.putRecord('users', account.id, account);

export const useOpenAccount = () => useCommand('openAccount', ['users', 'students'], keepAccount);
export const useIssuePassword = () => useCommand('issuePassword', ['users']);

export function useEditAccount() {
  const ownId = useSession().account.id;
  return useCommand('editAccount', ['users', 'classes', 'sessions'], (cache, account) => {
    keepAccount(cache, account);
    if (account.id === ownId) rereadOwnAccount();
  });
}

export function useSetParentLink() {
  const ownId = useSession().account.id;
  return useCommand('setParentLink', ['users', 'students'], (_cache, _result, { parent_id }) => {
    if (parent_id === ownId) rereadOwnAccount();
  });
}
