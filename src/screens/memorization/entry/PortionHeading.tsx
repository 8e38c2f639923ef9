import {
  countInStretches,
  itemsText,
  mushafPagesIn,
  pageNumbersText,
  type OtherMaterial,
  type Stretch,
} from '@rehal/domain';
import type { ReactNode } from 'react';
import { dotted, Line, Stack, Text } from '../../../components';
import { useHifzWords } from '../useHifzWords';

interface Props {
  portion: readonly Stretch[];
  material: OtherMaterial | null;
  trailing?: ReactNode;
}

export function PortionHeading({ portion, material, trailing }: Props) {
  const words = useHifzWords();
  const { t } = words;
  const count = countInStretches(portion);
  const [title, facts] = material
    ? [t('itemNumbers', { numbers: itemsText(portion) }), dotted(material.name, t('items', { count }))]
    : [
        words.portion(portion),
        dotted(
          t('pageNumbers', { numbers: pageNumbersText(portion) }),
          t('ayahs', { count }),
          words.pages(mushafPagesIn(portion)),
        ),
      ];
  return (
    <Line>
      <Stack gap="none" grow aria-live="polite">
        <Text kind="title">{count > 0 ? title : t('range.none')}</Text>
        <Text kind="small" ink="muted">
          {count > 0 ? facts : t('range.noneHint')}
        </Text>
      </Stack>
      {trailing}
    </Line>
  );
}
