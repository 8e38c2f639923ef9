import type { ImportChange, ImportPreview, ListProblem } from '@rehal/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Card, dotted, Figures, Group, Line, Notice, Pill, RowItem, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { UnfoldingGroup } from './UnfoldingGroup';

export function PreviewSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useWords('enrolment');
  const { created, changed, unchanged, inactive, without_parent, unread_sheets } = preview;
  const refused = preview.problems.filter(({ skipped, row }) => skipped && row !== null).length;
  const skipped = unchanged + inactive.length + refused;
  if (created.length + changed.length + skipped === 0) return null;
  return (
    <>
      <Card>
        <Figures
          items={[
            { label: t('created'), value: created.length, tone: 'good' },
            { label: t('changed'), value: changed.length, tone: 'neutral' },
            { label: t('skipped'), value: skipped, tone: refused > 0 ? 'waiting' : 'plain' },
          ]}
        />
        {skipped > 0 && (
          <Text kind="small" ink="muted">
            {t('skipped')}:{' '}
            {dotted(
              unchanged > 0 && t('unchanged', { unchanged }),
              inactive.length > 0 && t('inactive', { inactive: inactive.length }),
              refused > 0 && t('refused', { refused }),
            )}
          </Text>
        )}
      </Card>
      {unread_sheets.length > 0 && (
        <Notice tone="neutral" text={t('unreadSheets', { names: unread_sheets.join(', ') })} />
      )}
      {without_parent > 0 && <Notice tone="neutral" text={t('withoutParent', { count: without_parent })} />}
    </>
  );
}

export function ListProblems({ problems }: { problems: ListProblem[] }) {
  const { t } = useWords('enrolment');
  return (
    <UnfoldingGroup
      label={t('problems')}
      items={problems}
      row={({ sheet, row, column, message, skipped }) => (
        <RowItem
          icon={CircleAlert}
          tone={skipped ? 'bad' : 'waiting'}
          label={dotted(sheet, row !== null && t('row', { row }), column && t('column', { column }))}
          title={message}
        />
      )}
    />
  );
}

export function PreviewDetails({ preview }: { preview: ImportPreview }) {
  const { t, show } = useWords('enrolment');
  function describe({ field, from, to }: ImportChange) {
    const values = (from === null ? [to] : [from, to]).map((value) =>
      field === 'birth_date' ? show.day(value) : value,
    );
    return `${t(`fields.${field}`)}: ${values.join(' → ')}`;
  }
  return (
    <>
      {preview.new_classes.length > 0 && (
        <Group label={`${t('newClasses')} (${preview.new_classes.length})`}>
          <Line wrap>
            {preview.new_classes.map(({ name, students }) => (
              <Pill key={name} tone="accent" label={dotted(name, t('students', { count: students }))} />
            ))}
          </Line>
        </Group>
      )}
      <UnfoldingGroup
        label={t('changedStudents')}
        items={preview.changed}
        row={({ name, class_name, changes }) => (
          <RowItem title={dotted(name, class_name)} facts={changes.map(describe).join('\n')} />
        )}
      />
      <UnfoldingGroup
        label={t('newStudents')}
        items={preview.created}
        row={({ name, number, class_name, parents }) => (
          <RowItem
            title={name}
            facts={[
              dotted(class_name, number),
              ...parents.map((to) => describe({ field: 'parent', from: null, to })),
            ].join('\n')}
          />
        )}
      />
      <UnfoldingGroup
        label={t('inactiveStudents')}
        items={preview.inactive}
        row={({ name, sheet, row, status }) => (
          <RowItem title={name} facts={dotted(sheet, t('row', { row }), status !== sheet && status)} />
        )}
      />
      {preview.unread_columns.length > 0 && (
        <Text kind="small" ink="muted">
          {t('unreadColumns', { names: preview.unread_columns.join(', ') })}
        </Text>
      )}
    </>
  );
}
