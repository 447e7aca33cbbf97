import { Center } from '@mantine/core';
import {
  mdiAirplane,
  mdiBank,
  mdiCameraIris,
  mdiCricket,
  mdiEarth,
  mdiImageFilterHdr,
} from '@mdi/js';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { CATEGORY_COVERS, COVER_RIDGE_PATHS } from '@sarsarti/rules/tokens.js';
import Icon from '../Icon.jsx';

const COVER_ICONS = {
  national: mdiImageFilterHdr,
  international: mdiAirplane,
  politics: mdiBank,
  sports: mdiCricket,
  photography: mdiCameraIris,
  world: mdiEarth,
};
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

function CategoryCover({ category, iconSize }) {
  const { top, bottom } = CATEGORY_COVERS[category];
  return (
    <Center style={FILL} bg={`linear-gradient(${top}, ${bottom})`} c="var(--onScrim)">
      <svg style={FILL} viewBox="0 0 360 300" preserveAspectRatio="xMidYMid slice" aria-hidden>
        {COVER_RIDGE_PATHS.map((path) => (
          <path key={path} d={path} fill={top} opacity={0.5} />
        ))}
      </svg>
      <Center pos="relative">
        <Icon path={COVER_ICONS[category]} size={iconSize} />
      </Center>
    </Center>
  );
}

/** A story's image, or its category's cover when `imageUrl` is missing. */
export default function StoryPicture({ imageUrl, category, isThumbnail, ...boxProps }) {
  return (
    <Center pos="relative" bg="var(--fill)" style={{ overflow: 'hidden' }} {...boxProps}>
      {imageUrl ? (
        <img src={getRenditionUrl(imageUrl, isThumbnail ? 'small' : 'card')} alt="" style={FILL} />
      ) : (
        <CategoryCover category={category} iconSize={isThumbnail ? 24 : 56} />
      )}
    </Center>
  );
}
