import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { PHOTO_SIDE } from '@/rules/photos';

import type { CameraPreviewProps, DeviceCamera } from './camera.types';

const WANTED_SIZE = { width: PHOTO_SIDE, height: (PHOTO_SIDE * 3) / 4 };

async function frameOf(video: HTMLVideoElement | null): Promise<string> {
  if (!video?.videoWidth) throw new Error('The camera has no picture yet');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }));
}

/** expo-camera would shoot at 640 × 480 here, and leave the camera on after a switch. */
function Preview({ ref, facing, onReady, onFailure }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [isMirrored, setIsMirrored] = useState(false);
  const fail = useEffectEvent(({ name }: Error) =>
    onFailure(name === 'NotAllowedError' ? 'denied' : 'unavailable'),
  );

  useImperativeHandle(ref, () => ({ takeShot: () => frameOf(video.current) }));
  useEffect(() => {
    let isWanted = true;
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode, ...WANTED_SIZE } })
      .catch((error: Error) => void (isWanted && fail(error)));
    void opening.then((stream) => {
      if (!stream || !isWanted || !video.current) return;
      video.current.srcObject = stream;
      setIsMirrored(stream.getVideoTracks()[0]?.getSettings().facingMode !== 'environment');
    });
    return () => {
      isWanted = false;
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [facing]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        scale: isMirrored ? '-1 1' : '1',
      }}
    />
  );
}

export default {
  hasFlash: false,
  // A browser asks as the preview starts, which then reports a refusal. Not all can say beforehand.
  isAllowed: async () => false,
  requestAccess: async () => (navigator.mediaDevices ? 'granted' : 'unavailable'),
  Preview,
} satisfies DeviceCamera;
