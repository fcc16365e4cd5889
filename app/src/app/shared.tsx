export { ShareScreen as default } from '../screens/arrivals/share-screen';
