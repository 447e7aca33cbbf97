import Picture from '../Picture.jsx';
import CategoryCover from './CategoryCover.jsx';

/** A story's first image at `uri`, or its category's cover when `uri` is undefined. */
export default function StoryPicture({ story, uri, iconSize, style, ...imageProps }) {
  if (uri === undefined)
    return <CategoryCover category={story.category} iconSize={iconSize} style={style} />;
  return (
    <Picture uri={uri} placeholder={story.imagePlaceholders[0]} style={style} {...imageProps} />
  );
}
