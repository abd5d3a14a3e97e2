import 'leaflet/dist/leaflet.css';
import './map.css';

import { latLngBounds } from 'leaflet';

import type { MapCommand } from '../../src/components/maps/mapMessages';
import { subscribeToCommands } from '../bridge';
import { readEmbeddedFile } from '../embeddedFiles';
import { openBasemap } from './basemap';
import { MapPage } from './MapPage';

/** The part of `town.json` that the map page reads. */
interface TownMapConfig {
  boundingBox: { west: number; south: number; east: number; north: number };
  mapAttribution: string;
}

function createPage() {
  const townJson = new TextDecoder().decode(readEmbeddedFile('town.json'));
  const { boundingBox, mapAttribution } = JSON.parse(townJson) as TownMapConfig;
  const { west, south, east, north } = boundingBox;

  const container = document.createElement('div');
  container.className = 'map';
  const attribution = document.createElement('p');
  attribution.className = 'attribution';
  attribution.textContent = mapAttribution;
  document.body.append(container, attribution);

  return new MapPage(
    container,
    openBasemap(),
    latLngBounds([south, west], [north, east]),
  );
}

// Created on the first command, when the web view has its size and can receive errors.
let page: MapPage | undefined;

subscribeToCommands<MapCommand>(command => {
  page ??= createPage();
  page.handleCommand(command);
});
