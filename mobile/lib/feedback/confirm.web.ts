export { showQuestion as askToConfirm } from './question';
