export { CaptureLinkScreen as default } from '../screens/arrivals/capture-link-screen';
