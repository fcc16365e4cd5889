export { TrashScreen as default } from '../screens/trash/trash-screen';
