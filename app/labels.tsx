import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LabelList from '@/components/labels/LabelList';
import ScreenFrame from '@/components/ScreenFrame';
import useGoBack from '@/hooks/useGoBack';
import useJournal from '@/hooks/useJournal';
import { space } from '@/theme/measures';
import { LABEL_KINDS } from '@/types/label';

export default function LabelsRoute() {
  const { t } = useTranslation();
  const { labels } = useJournal();
  const goBack = useGoBack('/settings');
  const { bottom } = useSafeAreaInsets();
  const page = useAnimatedRef<Animated.ScrollView>();
  return (
    <ScreenFrame title={t('labels.title')} onBack={goBack}>
      <Animated.ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.lists, { paddingBottom: bottom + space.section }]}
      >
        {LABEL_KINDS.map((kind) => (
          <LabelList key={kind} kind={kind} labels={labels} scrollableRef={page} />
        ))}
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  lists: { paddingTop: space.edge, gap: space.section },
});
