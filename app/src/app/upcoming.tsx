export { UpcomingScreen as default } from '../screens/today/upcoming-screen';
