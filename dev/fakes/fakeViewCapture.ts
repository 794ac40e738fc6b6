import type { ViewCapture } from '../../src/services/viewCapture';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

export function createFakeViewCapture(): ViewCapture & { failures: { capture: boolean } } {
  const failures = { capture: false };
  return {
    failures,
    async capturePng() {
      if (failures.capture) {
        throw new Error('Simulated view capture failure');
      }
      return PNG_SIGNATURE_BASE64;
    },
  };
}
