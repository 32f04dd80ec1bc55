import { Asset } from 'expo-asset';
import { readAsset } from './readAsset';

const files = require.context('../../../assets/books', true, /\.md$/);

export const readChapterFile = (path: string) => readAsset(Asset.fromModule(files(`./${path}`)));
