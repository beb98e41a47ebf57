import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FillImage } from './FillImage';
import { PictureViewer } from './PictureViewer';
import { Control } from '../controls/Control';

interface PictureProps {
  source: number;
  description: string;
  /** Centres a wide band in the same 4:3 frame, so that revealing the face moves nothing. */
  isEyesCrop?: boolean;
  onError: () => void;
}

export function Picture({ source, description, isEyesCrop, onError }: PictureProps): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Control
        accessibilityLabel={`Picture. ${description} Enlarge`}
        onPress={() => setIsEnlarged(true)}
        className="aspect-[4/3] w-full items-center justify-center bg-background"
      >
        <View
          className={
            isEyesCrop ? 'aspect-[5/2] w-[88%] overflow-hidden rounded-md' : 'absolute inset-0'
          }
        >
          <FillImage source={source} onError={onError} />
        </View>
      </Control>
      {isEnlarged && (
        <PictureViewer
          source={source}
          description={description}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}
