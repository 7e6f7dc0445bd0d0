import { AboutScreen } from '../screens/profile/AboutScreen';
import { LibrariesScreen } from '../screens/profile/LibrariesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';

export const profileRoutes = {
  Profile: ProfileScreen,
  About: AboutScreen,
  Libraries: LibrariesScreen,
};
