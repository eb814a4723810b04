import { Platform } from 'react-native';
import { registerApp } from '../app/registerApp';
import { createDeviceServices } from '../services/deviceServices';
import { createFakeTipStore } from './fakeTipStore';
import { createPreviewServices } from './previewServices';

const deviceServices = createDeviceServices();

registerApp(
  Platform.OS === 'web'
    ? createPreviewServices(deviceServices, new URLSearchParams(window.location.search))
    : { ...deviceServices, tipStore: createFakeTipStore('success') },
);
