export { PostingsPage as Component } from './PostingsPage';
