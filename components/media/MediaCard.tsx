import { memo, type ReactNode } from 'react';

import { getPosterPath, isVideoPath } from '@/lib/content/mediaPaths';

import { DescriptionPanel } from './DescriptionPanel';
import { MissingMedia } from './MissingMedia';
import { Picture } from './Picture';
import { useMediaSource } from './useMediaSource';
import { VideoClip } from './VideoClip';
import { Card } from '../layout/Card';

interface MediaCardProps {
  mediaPath: string;
  description: string;
  isDescriptionExpanded: boolean;
  isEyesCrop?: boolean;
  autoplay?: boolean;
  /** Replaces the description below the media. */
  caption?: ReactNode;
}

export const MediaCard = memo(function MediaCard({
  mediaPath,
  description,
  isDescriptionExpanded,
  isEyesCrop,
  autoplay = false,
  caption,
}: MediaCardProps): ReactNode {
  const { source, reportError } = useMediaSource(mediaPath);
  const isVideo = isVideoPath(mediaPath);

  if (source === null) {
    return (
      <Card>
        <MissingMedia mediaNoun={isVideo ? 'video' : 'picture'} description={description} />
      </Card>
    );
  }
  const mediaProps = { source, description, onError: reportError };
  return (
    <Card>
      {isVideo ? (
        <VideoClip {...mediaProps} posterPath={getPosterPath(mediaPath)} autoplay={autoplay} />
      ) : (
        <Picture {...mediaProps} isEyesCrop={isEyesCrop} />
      )}
      {caption ?? (
        <DescriptionPanel descriptions={[description]} isAlwaysExpanded={isDescriptionExpanded} />
      )}
    </Card>
  );
});
