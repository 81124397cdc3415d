import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createPhotoActions, type PhotoEditor } from '@/stores/photoActions';

interface PhotoIntakeOptions extends PhotoEditor {
  /** Takes in what was chosen in a picker that outlived the app. */
  resumesDraft: boolean;
}

/** The actions outlast any one render, and always call the editor's latest functions. */
function actionsFollowing(first: PhotoEditor) {
  const editor = { ...first };
  const follow = (latest: PhotoEditor) => void Object.assign(editor, latest);
  return { actions: createPhotoActions(editor), follow };
}

export default function usePhotoIntake({ resumesDraft, ...editor }: PhotoIntakeOptions) {
  const [{ actions, follow }] = useState(() => actionsFollowing(editor));
  const isBusy = useStore(
    actions.store,
    ({ isExpecting, queue }) => isExpecting || queue.length > 0,
  );

  useLayoutEffect(() => follow(editor));
  useEffect(() => actions.open(), [actions]);
  useEffect(() => {
    if (resumesDraft) void actions.recoverChoice();
  }, [actions, resumesDraft]);

  return { ...actions, isBusy };
}
