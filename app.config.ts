import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hodie',
  slug: 'hodie',
  version: '1.0.0',
  scheme: 'hodie',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icons/icon.png`,
  web: { favicon: `${__dirname}/assets/icons/favicon.png` },
};

export default config;
