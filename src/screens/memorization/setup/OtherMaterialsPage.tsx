import type { CommandInput } from '@rehal/domain';
import { memorizationCommands } from '@rehal/domain/memorization/commands';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { Button, FormSheet, ItemCard, ListPage, TextField, TickField } from '../../../components';
import { useSavingForm } from '../../../hooks/useSavingForm';
import { useWords } from '../../../hooks/useWords';
import { useOtherMaterials, useSaveOtherMaterial } from '../../../services/memorization/plans';
import { newId } from '../../../utils/newId';

type Draft = CommandInput<'saveOtherMaterial'>;

function MaterialSheet({ initial, onClose }: { initial: Draft; onClose: () => void }) {
  const { t } = useWords('memorization');
  const form = useSavingForm({
    schema: memorizationCommands.saveOtherMaterial.input,
    initial,
    save: useSaveOtherMaterial().run,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={initial.name || t('materials.add')} onClose={onClose}>
      <TextField kind="name" label={t('materials.name')} {...form.field('name')} />
      <TextField
        kind="number"
        label={t('materials.count')}
        hint={t('materials.countHint')}
        {...form.field('item_count')}
      />
      {initial.name ? (
        <TickField label={t('materials.archived')} hint={t('materials.archivedHint')} {...form.field('archived')} />
      ) : null}
    </FormSheet>
  );
}

export function OtherMaterialsPage() {
  const { t } = useWords('memorization');
  const [draft, setDraft] = useState<Draft | null>(null);
  const startNew = () => setDraft({ id: newId(), name: '', item_count: '', archived: false });
  return (
    <>
      <ListPage
        title={t('materials.title')}
        read={useOtherMaterials()}
        empty={{ icon: ScrollText, title: t('materials.none'), hint: t('materials.noneHint') }}
        row={(material) => (
          <ItemCard
            icon={ScrollText}
            title={material.name}
            facts={t('items', { count: material.item_count })}
            status={material.archived ? { label: t('materials.archived'), tone: 'plain' } : null}
            onPress={() => setDraft(material)}
          />
        )}
        footer={<Button icon={Plus} label={t('materials.add')} needsNetwork onPress={startNew} />}
      />
      {draft && <MaterialSheet initial={draft} onClose={() => setDraft(null)} />}
    </>
  );
}
