export { SitesPage as Component } from './SitesPage';
