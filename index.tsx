import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createProductionServices } from '@/services/createProductionServices';

const services = createProductionServices();

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
