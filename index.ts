import { createElement } from 'react';
import { App } from './src/App';
import { createRealServices } from './src/realServices';
import { register } from './src/register';

const services = createRealServices(process.env.EXPO_PUBLIC_SERVER_URL);

register(() => createElement(App, { services }));
