import type { PackScene } from '../../contract/content/scene';

type AssetField = 'posterAsset' | 'videoAsset' | 'audioAsset';

/** Each asset is a bundled module, or the address of a download. */
export type Scene = Omit<PackScene, AssetField> & Record<AssetField, number | string>;

export const SCENES: readonly Scene[] = [
  {
    id: 'rain',
    title: 'Rain',
    description: 'On a still lake',
    premium: false,
    posterAsset: require('../../assets/scenes/rain.jpg'),
    videoAsset: require('../../assets/scenes/rain-video.mp4'),
    audioAsset: require('../../assets/scenes/rain.m4a'),
  },
  {
    id: 'shore',
    title: 'Shore',
    description: 'Slow waves at sunset',
    premium: false,
    posterAsset: require('../../assets/scenes/shore.jpg'),
    videoAsset: require('../../assets/scenes/shore-video.mp4'),
    audioAsset: require('../../assets/scenes/shore.m4a'),
  },
  {
    id: 'hearth',
    title: 'Hearth',
    description: 'A crackling fire',
    premium: true,
    posterAsset: require('../../assets/scenes/hearth.jpg'),
    videoAsset: require('../../assets/scenes/hearth-video.mp4'),
    audioAsset: require('../../assets/scenes/hearth.m4a'),
  },
  {
    id: 'wind',
    title: 'Mountain wind',
    description: 'Above the clouds',
    premium: true,
    posterAsset: require('../../assets/scenes/wind.jpg'),
    videoAsset: require('../../assets/scenes/wind-video.mp4'),
    audioAsset: require('../../assets/scenes/wind.m4a'),
  },
  {
    id: 'night',
    title: 'Summer night',
    description: 'Crickets and fireflies',
    premium: true,
    posterAsset: require('../../assets/scenes/night.jpg'),
    videoAsset: require('../../assets/scenes/night-video.mp4'),
    audioAsset: require('../../assets/scenes/night.m4a'),
  },
  {
    id: 'forest',
    title: 'Forest morning',
    description: 'Birdsong at first light',
    premium: true,
    posterAsset: require('../../assets/scenes/forest.jpg'),
    videoAsset: require('../../assets/scenes/forest-video.mp4'),
    audioAsset: require('../../assets/scenes/forest.m4a'),
  },
];
