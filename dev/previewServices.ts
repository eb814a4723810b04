import type { Services } from '../services/services';
import { createFakeTipStore, TIP_SCENARIOS } from './fakeTipStore';
import { createPreviewAccessibility } from './previewAccessibility';

/** Injects the fakes that the preview's URL `parameters` ask for. */
export function createPreviewServices(
  deviceServices: Services,
  parameters: URLSearchParams,
): Services {
  const tipScenario = TIP_SCENARIOS.find((scenario) => scenario === parameters.get('tips'));
  return {
    ...deviceServices,
    accessibility: createPreviewAccessibility(deviceServices.accessibility, parameters),
    tipStore: createFakeTipStore(tipScenario ?? 'success'),
  };
}
