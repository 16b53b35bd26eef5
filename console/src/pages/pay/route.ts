export { PayPage as Component } from './PayPage';
