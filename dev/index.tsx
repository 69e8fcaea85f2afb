import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { loadBrowserFonts } from './browser/loadBrowserFonts';
import { preserveScreenLayout } from './browser/preserveScreenLayout';
import { SheetHost } from './components/SheetHost';
import { createDevServices } from './createDevServices';

if (Platform.OS === 'web') {
  loadBrowserFonts();
  preserveScreenLayout();
}

const services = createDevServices();

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SheetHost />
    </>
  );
}

registerRootComponent(DevApp);
