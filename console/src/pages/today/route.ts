export { TodayPage as Component } from './TodayPage';
