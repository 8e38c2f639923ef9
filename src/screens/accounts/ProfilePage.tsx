import { APP_LANGUAGES, type Role } from '@rehal/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import {
  askUser,
  Card,
  ChoiceField,
  dotted,
  Group,
  ItemCard,
  Loaded,
  Monogram,
  Page,
  RowItem,
  Rows,
} from '../../components';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { LANGUAGE_NAMES, switchLanguage } from '../../locales';
import { useNavigator } from '../../navigation/types';
import { useFamilyStudents } from '../../services/school/directory';
import { PasswordSheet } from './PasswordForms';

export function ProfilePage() {
  const { t, language } = useWords('accounts');
  const { account, role, switchTo, signOut } = useSession();
  const school = useSchool();
  const navigation = useNavigator();
  const children = useFamilyStudents();
  const [isChangingPassword, setChangingPassword] = useState(false);
  const goHome = () => navigation.navigate('Tabs', { screen: 'HomeTab' });

  function viewAs(viewpoint: { role: Role; studentId?: string }) {
    switchTo(viewpoint);
    goHome();
  }
  async function leave() {
    if (
      !(await askUser({
        title: t('profile.leaveTitle'),
        body: t('profile.leaveBody'),
        confirm: t('signOut'),
        danger: true,
      }))
    )
      return;
    // A browser keeps its address, and the next user should start at Home.
    goHome();
    signOut();
  }

  return (
    <Page title={t('common:tabs.profile')} subtitle={school.name}>
      <ItemCard
        leading={<Monogram name={account.name} size={56} />}
        title={account.name}
        facts={dotted(account.login_id, ...account.roles.map((held) => t(`common:roles.${held}`)))}
      />
      {account.roles.includes('parent') && account.student_ids.length > 0 && (
        <Group label={t('profile.children')}>
          <Loaded read={children} small>
            {(all) => (
              <Rows>
                {all.map(({ id, name, class_name, nis }) => (
                  <RowItem
                    key={id}
                    leading={<Monogram name={name} size={36} />}
                    title={name}
                    facts={dotted(class_name, nis && `NIS ${nis}`)}
                    onPress={() => viewAs({ role: 'parent', studentId: id })}
                  />
                ))}
              </Rows>
            )}
          </Loaded>
        </Group>
      )}
      <Group label={t('profile.settings')}>
        <Card>
          {account.roles.length > 1 && (
            <ChoiceField
              label={t('profile.role')}
              choices={account.roles.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
              value={role}
              onChange={(chosen) => viewAs({ role: chosen })}
            />
          )}
          <ChoiceField
            label={t('profile.language')}
            choices={APP_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onChange={switchLanguage}
          />
        </Card>
      </Group>
      <Rows>
        <RowItem icon={KeyRound} title={t('password.change')} needsNetwork onPress={() => setChangingPassword(true)} />
        <RowItem icon={LogOut} tone="bad" title={t('signOut')} onPress={leave} />
      </Rows>
      {isChangingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}
