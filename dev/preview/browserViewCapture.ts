import html2canvas from 'html2canvas-pro';
import type { ViewCapture } from '../../src/services/viewCapture';

/** The pixel density of most phones. */
const PIXEL_RATIO = 3;

export const browserViewCapture: ViewCapture = {
  async capturePng({ current: view }) {
    if (!(view instanceof HTMLElement)) {
      throw new TypeError('viewRef must hold a mounted view');
    }
    const canvas = await html2canvas(view, { scale: PIXEL_RATIO, logging: false });
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },
};
