import '@expo/metro-runtime';
import './browserPreview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/Root';

import { DevBar } from './DevBar';
import { devServices } from './devServices';
import { SampleGallery } from './SampleGallery';

function DevRoot(): ReactElement {
  return (
    <SafeAreaProvider>
      <Root services={devServices} />
      <DevBar />
      <SampleGallery />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);
