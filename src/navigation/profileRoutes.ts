import { ProfileScreen } from '../screens/profile/ProfileScreen';

export const profileRoutes = { Profile: ProfileScreen };
