import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createNativeServices } from './src/device/native/createNativeServices';

const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
