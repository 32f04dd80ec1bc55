import 'tsx/cjs';
import { configFor } from '../app.config';

// Its own identifiers, so that it installs beside the real app and never touches its data.
export default configFor({ name: 'Hodie dev', id: 'app.hodie.dev', root: '..' }, [
  'expo-dev-client',
]);
