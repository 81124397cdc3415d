import { useEffect, useEffectEvent, useState } from 'react';

import files from '@/services/device/files';
import type { FileLink } from '@/services/device/files.types';
import type { Onlooker } from '@/services/photos/thumbnailService';

type OpenLink = (onlooker: Omit<Onlooker, 'isOnScreen'>) => Promise<FileLink | undefined>;

/**
 * Holds a link to a photo's file for as long as a view shows it. A file that the view cannot
 * show is opened once more, and then counts as missing. The state names its path, so a recycled
 * cell never shows the photo it had before.
 */
export default function usePictureLink(filePath: string, openLink?: OpenLink) {
  const [opened, setOpened] = useState<{ filePath: string; uri?: string }>();
  const [damagedPath, setDamagedPath] = useState<string>();
  const foundDamage = damagedPath === filePath;
  const open = useEffectEvent<OpenLink>((onlooker) => openLink?.(onlooker) ?? files.link(filePath));

  useEffect(() => {
    let isWaiting = true;
    const opening = open({ isWaiting: () => isWaiting, foundDamage }).catch(() => undefined);
    void opening.then((link) => isWaiting && setOpened({ filePath, uri: link?.uri }));
    return () => {
      isWaiting = false;
      setOpened(undefined);
      void opening.then((link) => link?.release());
    };
  }, [filePath, foundDamage]);

  const isOpened = opened?.filePath === filePath;
  return {
    uri: isOpened ? opened.uri : undefined,
    isMissing: isOpened && !opened.uri,
    reportDamage: () => (foundDamage ? setOpened({ filePath }) : setDamagedPath(filePath)),
  };
}
