import releaseConfig from '../app.config.js';

const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } = releaseConfig;

export default {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
