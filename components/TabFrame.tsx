import type { ReactNode } from 'react';

import AppearanceSwitch from './AppearanceSwitch';
import ScreenFrame from './ScreenFrame';

interface TabFrameProps {
  title: string;
  children: ReactNode;
}

export default function TabFrame({ title, children }: TabFrameProps) {
  return (
    <ScreenFrame title={title} actions={<AppearanceSwitch />}>
      {children}
    </ScreenFrame>
  );
}
