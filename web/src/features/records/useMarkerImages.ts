import { listMapImages } from '@sidehill/core/markerIcons';
import { useLayoutEffect } from 'react';
import { toSvgUrl } from '../../ui/svgUrl';
import { useMapInstance } from '../map/hooks';

const SVG_BY_IMAGE_ID = new Map<string, string>(listMapImages().map(({ id, svg }) => [id, svg]));

/** Gives the map each marker image when a layer first needs it. */
export function useMarkerImages(): void {
  const map = useMapInstance();

  useLayoutEffect(() => {
    map.setMissingStyleImageResolver(async (id) => {
      const svg = SVG_BY_IMAGE_ID.get(id);
      if (!svg) return;
      const image = new Image();
      image.src = toSvgUrl(svg);
      await image.decode();
      if (!map.hasImage(id)) map.addImage(id, image);
    });
  }, [map]);
}
