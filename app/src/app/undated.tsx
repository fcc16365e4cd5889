export { UndatedScreen as default } from '../screens/today/undated-screen';
