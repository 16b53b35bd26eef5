import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { HitohiApp } from './src/App';
import { connectPhone } from './src/device/native/phone';

const device = connectPhone();

registerRootComponent(() => createElement(HitohiApp, { device }));
