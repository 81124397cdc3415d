import { type Href, router } from 'expo-router';

import useGoBack from '@/hooks/useGoBack';

import Button from './Button';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';

interface MissingRecordScreenProps {
  title: string;
  heading: string;
  hint: string;
  home: Href;
  homeLabel: string;
}

/** Where a link leads once what it pointed to is gone. */
export default function MissingRecordScreen({
  title,
  heading,
  hint,
  home,
  homeLabel,
}: MissingRecordScreenProps) {
  const goBack = useGoBack(home);
  return (
    <ScreenFrame title={title} onBack={goBack}>
      <EmptyState icon="question" title={heading} hint={hint}>
        <Button label={homeLabel} onPress={() => router.dismissTo(home)} />
      </EmptyState>
    </ScreenFrame>
  );
}
