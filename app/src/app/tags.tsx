export { TagsScreen as default } from '../screens/tags/tags-screen';
