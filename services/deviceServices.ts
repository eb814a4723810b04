import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSystemAccessibility } from './accessibility/systemAccessibility';
import { createExpoSamplePlayer } from './audio/expoSamplePlayer';
import type { Services } from './services';
import { createNativeTipStore } from './tips/nativeTipStore';

export function createDeviceServices(): Services {
  return {
    accessibility: createSystemAccessibility(),
    keyValueStore: AsyncStorage,
    samplePlayer: createExpoSamplePlayer(),
    tipStore: createNativeTipStore(),
    random: Math.random,
    getCurrentDate: () => new Date(),
  };
}
