export { BackupsScreen as default } from '../screens/backups/backups-screen';
