import { formatFloor, joinDetails } from '../../../utils/labels';
import { buildQrPayload } from '../../../utils/qrPayload';

/** Level Q still decodes with about a quarter of the code damaged. */
export const AREA_CODE_ERROR_CORRECTION = 'Q';

/** Returns what the on-screen sign and the printed sign both show. */
export function getSignContent(t, area, account) {
  return {
    appName: t('common:appName'),
    headline: t('setup:sign.headline'),
    instruction: t('setup:sign.instruction'),
    payload: buildQrPayload(area.qrToken),
    areaName: area.name,
    location: joinDetails(formatFloor(area.floor), account?.hospitalName),
    warning: t('setup:sign.warning'),
    downloadUrl: account?.appDownloadUrl,
    downloadTitle: t('setup:sign.downloadTitle'),
    downloadHint: t('setup:sign.downloadHint'),
  };
}
