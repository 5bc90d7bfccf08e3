import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
