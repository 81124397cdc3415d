import { useTranslation } from 'react-i18next';

import FormField from '@/components/FormField';
import useEntryField from '@/hooks/editor/useEntryField';
import { choiceOfLabel } from '@/rules/entry/startingEntries';
import type { Label } from '@/types/label';

import LabelChoicePicker from './LabelChoicePicker';
import QuickChoices from './QuickChoices';

export default function ShopField({ recent }: { recent: readonly Label[] }) {
  const { t } = useTranslation();
  const [shop, setShop] = useEntryField('shop');
  return (
    <FormField label={t('editor.shop.label')}>
      <LabelChoicePicker words="shop" kinds={['shop']} value={shop} onChange={setShop} />
      {!shop && (
        <QuickChoices
          label={t('editor.shop.recent')}
          choices={recent}
          nameOf={({ name }) => name}
          onChoose={(label) => setShop(choiceOfLabel(label))}
        />
      )}
    </FormField>
  );
}
