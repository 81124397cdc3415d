import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import SettingsRow from '@/components/settings/SettingsRow';
import SettingsSection from '@/components/settings/SettingsSection';
import { useToast } from '@/contexts/ToastContext';
import useLabelActions from '@/hooks/useLabelActions';
import { isLabelNameTaken } from '@/rules/labelActions';
import { labelsOfKinds } from '@/rules/labelChoices';
import { addLabel, renameLabel } from '@/stores/labelActions';
import type { Journal } from '@/types/journal';
import type { Label, LabelKind } from '@/types/label';

import LabelNameSheet from './LabelNameSheet';
import LabelRow from './LabelRow';

interface LabelListProps extends Pick<SortableGridProps<Label>, 'scrollableRef'> {
  kind: LabelKind;
  labels: Journal['labels'];
}

export default function LabelList({ kind, labels, scrollableRef }: LabelListProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { move, askAndRemove } = useLabelActions();
  const [naming, setNaming] = useState<{ id?: string; name?: string }>();
  // The grid keeps a dragged order by itself, so it starts anew if that could not be stored.
  const [failedDrops, setFailedDrops] = useState(0);
  const list = labelsOfKinds(labels, kind);

  const drop = async (label: Label | undefined, places: number) => {
    if (label && places !== 0 && !(await move(label, places))) setFailedDrops(failedDrops + 1);
  };
  const storeName = async (name: string) => {
    await (naming?.id ? renameLabel(naming.id, name) : addLabel(kind, name));
    showToast({ message: t('common.saved') });
  };

  return (
    <SettingsSection
      title={t(`labels.kind.${kind}`)}
      note={list.length === 0 ? t(`labels.purpose.${kind}`) : undefined}
    >
      {list.length > 0 && (
        <Sortable.Grid
          key={failedDrops}
          data={list}
          renderItem={({ item, index }) => (
            <LabelRow
              name={item.name}
              isFirst={index === 0}
              isLast={index === list.length - 1}
              onRename={() => setNaming(item)}
              onMove={(places) => move(item, places)}
              onDelete={() => askAndRemove(item)}
            />
          )}
          onDragEnd={({ fromIndex, toIndex }) => drop(list[fromIndex], toIndex - fromIndex)}
          customHandle
          // A handle is for nothing else, so it drags at once, however quickly it is pulled.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          activeItemScale={1}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          overDrag="vertical"
          scrollableRef={scrollableRef}
        />
      )}
      <SettingsRow icon="plus" label={t(`labels.add.${kind}`)} onPress={() => setNaming({})} />
      {naming && (
        <LabelNameSheet
          kind={kind}
          currentName={naming.name}
          isTaken={(name) => isLabelNameTaken(labels, kind, name, naming.id)}
          onSubmit={storeName}
          onClose={() => setNaming(undefined)}
        />
      )}
    </SettingsSection>
  );
}
