export { sunAt } from './bodies';
