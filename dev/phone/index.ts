import { registerRootComponent } from 'expo';
import { BrowserPhone } from './src/BrowserPhone';
import { remote } from './src/remote';

// The server is on this machine, so it is in reach even when the machine has no network.
Object.defineProperty(navigator, 'onLine', { value: true });

window.phoneRemote = remote;
registerRootComponent(BrowserPhone);
