import { registerRootComponent } from 'expo';
import { BrowserPhone } from './src/BrowserPhone';
import { remote } from './src/remote';

window.phoneRemote = remote;
registerRootComponent(BrowserPhone);
