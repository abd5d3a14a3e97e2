import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import {
  formatCoordinate,
  getDirectionsUrl,
} from '../../shelters/directionsUrl';
import type { Coordinate } from '../../shelters/distance';
import { townConfig } from '../../town/townConfig';
import { ConfirmDialog, showToast } from '../common';

interface Directions {
  openDirections: (destination: Coordinate) => void;
  /** The sample town's notice. Render it anywhere in the screen. */
  directionsDialog: ReactElement;
}

/** Hands a walking route to the maps app, or copies the coordinates when none opens. */
export function useDirections(): Directions {
  const { t } = useTranslation();
  const { appInfo, clipboard, linking } = useServices();
  const [pendingDestination, setPendingDestination] =
    useState<Coordinate | null>(null);

  function copyCoordinate(destination: Coordinate) {
    const coordinates = formatCoordinate(destination);
    return clipboard.setText(coordinates).then(
      () => showToast(t('shelters.directions.copied')),
      () =>
        showToast(t('shelters.directions.failed', { coordinates }), 'error'),
    );
  }

  function openMapsApp(destination: Coordinate) {
    setPendingDestination(null);
    linking
      .openUrl(getDirectionsUrl(destination, appInfo.platform))
      .catch(() => copyCoordinate(destination));
  }

  return {
    openDirections: townConfig.isFictional
      ? setPendingDestination
      : openMapsApp,
    directionsDialog: (
      <ConfirmDialog
        isVisible={pendingDestination !== null}
        title={t('shelters.directions.sampleTitle')}
        message={t('shelters.directions.sampleMessage')}
        confirmLabel={t('shelters.directions.openMaps')}
        onConfirm={() => pendingDestination && openMapsApp(pendingDestination)}
        onCancel={() => setPendingDestination(null)}
      />
    ),
  };
}
