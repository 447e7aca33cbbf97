import BlockedAccountsScreen from '../../screens/create/BlockedAccountsScreen.jsx';
import MyPostsScreen from '../../screens/create/MyPostsScreen.jsx';
import PostFormScreen from '../../screens/create/PostFormScreen.jsx';
import PostPreviewScreen from '../../screens/create/PostPreviewScreen.jsx';

export const communityRoutes = [
  { name: 'PostForm', component: PostFormScreen },
  { name: 'PostPreview', component: PostPreviewScreen },
  { name: 'MyPosts', component: MyPostsScreen, path: 'my-posts' },
  { name: 'BlockedAccounts', component: BlockedAccountsScreen, path: 'blocked-accounts' },
];
