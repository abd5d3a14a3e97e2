import type { Filter } from 'protomaps-leaflet';

/** Matches the features whose OpenMapTiles `class` is one of `classNames`. */
export function matchClass(...classNames: string[]): Filter {
  return (_zoom, { props }) => classNames.some(name => name === props.class);
}

/** Restricts `filter` to the features that are not in a tunnel or culvert. */
export function matchSurface(filter: Filter): Filter {
  return (zoom, feature) =>
    feature.props.brunnel !== 'tunnel' && filter(zoom, feature);
}
