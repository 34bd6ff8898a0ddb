import releaseConfig from '../app.config.js';

const { name, slug, version, orientation, userInterfaceStyle, backgroundColor, experiments } =
  releaseConfig;

export default {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
