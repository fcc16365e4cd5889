export { suggestedDue } from './due-from-text';
