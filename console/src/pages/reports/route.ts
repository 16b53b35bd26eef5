export { ReportsPage as Component } from './ReportsPage';
