export { DAYS_IN_TRASH, daysLeft } from './retention';
