import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, useSyncExternalStore } from 'react';
import type { Viewport } from '../../../components/chromatogram/useViewport';
import { IconButton } from '../../../components/IconButton';
import { MAXIMUM_ZOOM, MINIMUM_ZOOM, zoomCamera } from '../../../domain/chromatogram/camera';

const ZOOM_FACTOR = 2;

export const ZoomButtons = memo(function ZoomButtons({ viewport }: { viewport: Viewport }) {
  const { bounds, drawnCamera } = viewport;
  const zoom = useSyncExternalStore(drawnCamera.subscribe, () => drawnCamera.getSnapshot().zoom);
  const zoomBy = (factor: number) =>
    viewport.jumpTo(zoomCamera(viewport.getCamera(), factor, bounds.widthPx / 2, bounds));
  return (
    <>
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        isDisabled={zoom <= MINIMUM_ZOOM}
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        isDisabled={zoom >= MAXIMUM_ZOOM}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </>
  );
});
